import { useTranslation } from 'react-i18next';
import StateMessage from '../../components/StateMessage';

type ReturnsEmptyStateProps = { isLoading: boolean; isImporting: boolean; isComplete: boolean };

export default function ReturnsEmptyState({
  isLoading,
  isImporting,
  isComplete,
}: ReturnsEmptyStateProps) {
  const { t } = useTranslation();
  if (isLoading) return <StateMessage isLoading title={t('common.loading')} />;

  const incompleteState = isImporting ? 'waiting' : 'unavailable';
  const state = isComplete ? 'empty' : incompleteState;
  return (
    <StateMessage
      icon="package-variant"
      isLoading={state === 'waiting'}
      title={t(`returns.${state}Title`)}
      message={t(`returns.${state}Message`)}
      testID={`returns-${state}`}
    />
  );
}
