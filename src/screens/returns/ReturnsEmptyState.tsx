import { useTranslation } from 'react-i18next';
import StateMessage from '../../components/StateMessage';
import { useSyncStatus } from '../../hooks/useSyncStatus';

type ReturnsEmptyStateProps = { isLoading: boolean; isImporting: boolean; isComplete: boolean };

function getStateName({ isImporting, isComplete }: ReturnsEmptyStateProps, isOffline: boolean) {
  if (isComplete) return 'empty';
  if (isOffline) return 'offline';
  return isImporting ? 'waiting' : 'unavailable';
}

export default function ReturnsEmptyState(props: ReturnsEmptyStateProps) {
  const { t } = useTranslation();
  const state = getStateName(props, useSyncStatus() === 'offline');
  if (props.isLoading) return <StateMessage isLoading title={t('common.loading')} />;

  return (
    <StateMessage
      icon={state === 'offline' ? 'cloud-off-outline' : 'package-variant'}
      isLoading={state === 'waiting'}
      title={t(`returns.${state}Title`)}
      message={t(`returns.${state}Message`)}
      testID={`returns-${state}`}
    />
  );
}
