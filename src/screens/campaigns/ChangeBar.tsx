import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { summarizeLastChange } from '../../../core/campaignItems';
import type { CampaignItem } from '../../../core/campaignPlan';
import InlineBanner from '../../components/InlineBanner';
import ProgressNotice from '../../components/ProgressNotice';
import type { CampaignSelection } from '../../hooks/useCampaignSelection';
import { formatCount } from '../../i18n/figures';
import {
  setChangeError,
  useCampaignChangeStore,
  type RunningChange,
} from '../../stores/campaignChangeStore';
import { defineStyles, gaps } from '../../theme';
import BulkActions from './BulkActions';
import type { ChangeRequest } from './ChangeSheet';
import LastChangeSummary from './LastChangeSummary';

type ChangeBarProps = {
  items: CampaignItem[];
  selection: CampaignSelection;
  onRequest: (request: ChangeRequest) => void;
};

function ChangeProgress({ action, handledCount, totalCount }: RunningChange) {
  const { t } = useTranslation();
  return (
    <ProgressNotice
      message={t(`campaigns.progress.${action.type === 'setState' ? 'states' : 'bids'}`, {
        doneCount: formatCount(handledCount),
        totalCount: formatCount(totalCount),
      })}
      doneCount={handledCount}
      totalCount={totalCount}
      testID="change-progress"
    />
  );
}

/** The bar under the list: the running change, else the selection's actions, else the last result. */
export default function ChangeBar({ items, selection, onRequest }: ChangeBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { runningChange, errorCode } = useCampaignChangeStore();

  function renderContent(): ReactNode {
    if (runningChange) return <ChangeProgress {...runningChange} />;
    if (selection.selectedItems.length > 0)
      return <BulkActions selection={selection} onRequest={onRequest} />;
    if (errorCode)
      return (
        <InlineBanner
          tone="error"
          message={t(`errors.${errorCode}`)}
          onDismiss={() => setChangeError(null)}
        />
      );
    const summary = summarizeLastChange(items);
    return summary && <LastChangeSummary summary={summary} onRequest={onRequest} />;
  }

  const content = renderContent();
  if (!content) return null;
  return <View style={[styles.bar, { paddingBottom: gaps.large + insets.bottom }]}>{content}</View>;
}

const useStyles = defineStyles((palette) => ({
  bar: {
    paddingHorizontal: gaps.page,
    paddingTop: gaps.large,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
