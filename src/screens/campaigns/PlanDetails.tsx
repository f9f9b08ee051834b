import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isDefaultBid } from '../../../core/bids';
import { listBidChanges, type ChangePlan } from '../../../core/campaignPlan';
import ActionButton from '../../components/ActionButton';
import InlineBanner from '../../components/InlineBanner';
import SectionHeading from '../../components/SectionHeading';
import SurfaceCard from '../../components/SurfaceCard';
import ThemedText from '../../components/ThemedText';
import { formatCount } from '../../i18n/figures';
import CampaignIdentity from './CampaignIdentity';
import {
  describeAction,
  describeExclusion,
  formatCampaignCount,
  getCountOptions,
} from './campaignText';
import PlannedChangeRow from './PlannedChangeRow';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 50;

type PagedSectionProps<Row> = { title: string; rows: Row[]; renderRow: (row: Row) => ReactNode };

/** A sheet does not virtualize its content, so long sections render a page at a time. */
function PagedSection<Row>({ title, rows, renderRow }: PagedSectionProps<Row>) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      {rows.slice(0, shownCount).map(renderRow)}
      {rows.length > shownCount && (
        <ActionButton
          appearance="plain"
          label={t('campaigns.review.showMore', {
            formattedCount: formatCount(rows.length - shownCount),
          })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function PlanSummary({ plan }: { plan: ChangePlan }) {
  const { t } = useTranslation();
  const { action, changes } = plan;
  if (!changes[0])
    return <InlineBanner tone="error" message={t('campaigns.review.nothingToChange')} />;

  const { name, value } = describeAction(action, changes[0].item.channel.marketplace.currency);
  const targetCount = listBidChanges(plan).filter((change) => !isDefaultBid(change)).length;
  return (
    <>
      <ThemedText variant="heading" testID="change-headline">
        {t(`campaigns.review.headlines.${name}`, {
          value,
          campaigns: formatCampaignCount(changes.length),
        })}
      </ThemedText>
      <ThemedText color="textMuted">
        {action.type === 'setState'
          ? t(`campaigns.review.stateNotes.${action.state}`)
          : t('campaigns.review.targetCount', getCountOptions(targetCount))}
      </ThemedText>
      {action.type === 'setBid' && targetCount > 0 && (
        <InlineBanner tone="warning" message={t('campaigns.review.replacesTuning')} />
      )}
      {changes.some(({ isResumed }) => isResumed) && (
        <InlineBanner tone="info" message={t('campaigns.review.resumed')} />
      )}
    </>
  );
}

export default function PlanDetails({ plan }: { plan: ChangePlan }) {
  const { t } = useTranslation();

  useEffect(() => {
    // A device without a haptic engine must not break the sheet.
    notificationAsync(NotificationFeedbackType.Warning).catch(() => {});
  }, []);

  return (
    <>
      <PlanSummary plan={plan} />
      <PagedSection
        title={t('campaigns.review.excluded', {
          formattedCount: formatCount(plan.exclusions.length),
        })}
        rows={plan.exclusions}
        renderRow={(exclusion) => (
          <SurfaceCard key={exclusion.item.key} testID="excluded-campaign">
            <CampaignIdentity item={exclusion.item} />
            <ThemedText variant="label" color="warning">
              {describeExclusion(exclusion)}
            </ThemedText>
          </SurfaceCard>
        )}
      />
      <PagedSection
        title={t('campaigns.review.included')}
        rows={plan.changes}
        renderRow={(change) => (
          <PlannedChangeRow key={change.item.key} action={plan.action} change={change} />
        )}
      />
    </>
  );
}
