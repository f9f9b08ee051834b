import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listBidChanges,
  type BidAction,
  type CampaignAction,
  type CampaignItem,
  type ChangePlan,
} from '../../../core/campaignPlan';
import { groupByCurrency } from '../../../core/channels';
import { MAX_BID_COUNT } from '../../../core/contracts/campaigns';
import ActionButton from '../../components/ActionButton';
import InlineBanner from '../../components/InlineBanner';
import ModalSheet from '../../components/ModalSheet';
import ProgressNotice from '../../components/ProgressNotice';
import { useChangePlan } from '../../hooks/useChangePlan';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../i18n/figures';
import { describeError, joinNames } from '../../i18n/names';
import BidFields from './BidFields';
import { getBidField, parseBidField, type BidForm } from './bidForm';
import { formatCampaignCount } from './campaignText';
import PlanDetails from './PlanDetails';

/** A request has either a complete `action`, or the type of the form that asks for one. */
export type ChangeRequest = {
  items: CampaignItem[];
  action?: CampaignAction;
  formType?: BidAction['type'];
};

type ChangeSheetProps = {
  request: ChangeRequest;
  form: BidForm;
  onConfirm: (plan: ChangePlan) => void;
  onClose: () => void;
};

type SheetStep = { title: string; children: ReactNode; footer?: ReactNode };

function ConfirmButton({
  plan,
  onConfirm,
}: { plan: ChangePlan } & Pick<ChangeSheetProps, 'onConfirm'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const bidCount = listBidChanges(plan).length;
  if (bidCount > MAX_BID_COUNT) {
    const counts = { formattedCount: formatCount(bidCount), limit: formatCount(MAX_BID_COUNT) };
    return <InlineBanner tone="error" message={t('campaigns.tooManyBids', counts)} />;
  }
  return (
    <>
      {!isOnline && <InlineBanner tone="warning" message={t('campaigns.offline')} />}
      <ActionButton
        label={t('campaigns.review.confirm')}
        disabled={!isOnline}
        onPress={() => onConfirm(plan)}
        testID="confirm-changes"
      />
    </>
  );
}

/** The form and the review share one modal, since iOS cannot present one while another closes. */
export default function ChangeSheet({ request, form, onConfirm, onClose }: ChangeSheetProps) {
  const { t } = useTranslation();
  const { items, formType } = request;
  const [action, setAction] = useState(request.action ?? null);
  const { plan, error, readCount, retryPlan } = useChangePlan(items, action);

  function getFormStep(type: BidAction['type']): SheetStep {
    const title = t(`campaigns.actions.${type}`);
    const field = getBidField(type, items);
    if (!field) {
      const currencies = joinNames(groupByCurrency(items).map(({ currency }) => currency));
      const message = t('campaigns.form.mixedCurrencies', { currencies });
      return { title, children: <InlineBanner tone="error" message={message} /> };
    }
    const submitForm = form.handleSubmit((values) => {
      const result = parseBidField(field, values);
      if ('action' in result) setAction(result.action);
    });
    return {
      title,
      children: (
        <BidFields form={form} field={field} campaignCount={items.length} onSubmit={submitForm} />
      ),
      footer: (
        <ActionButton
          label={t('campaigns.form.review')}
          onPress={submitForm}
          testID="review-changes"
        />
      ),
    };
  }

  function renderReview(): ReactNode {
    if (plan) return <PlanDetails plan={plan} />;
    if (error) {
      const retryAction = { label: t('common.retry'), onPress: retryPlan };
      return <InlineBanner tone="error" message={describeError(error)} action={retryAction} />;
    }
    const message = t('campaigns.review.reading', {
      doneCount: formatCount(readCount),
      campaigns: formatCampaignCount(items.length),
    });
    return (
      <ProgressNotice
        message={message}
        doneCount={readCount}
        totalCount={items.length}
        testID="review-progress"
      />
    );
  }

  function getReviewStep(): SheetStep {
    return {
      title: t('campaigns.review.title'),
      children: renderReview(),
      footer: (
        <>
          {plan && plan.changes.length > 0 && <ConfirmButton plan={plan} onConfirm={onConfirm} />}
          <ActionButton
            appearance="plain"
            label={t(formType ? 'campaigns.review.edit' : 'common.cancel')}
            onPress={formType ? () => setAction(null) : onClose}
          />
        </>
      ),
    };
  }

  const step = formType && !action ? getFormStep(formType) : getReviewStep();
  return <ModalSheet {...step} onClose={onClose} testID="change-sheet" />;
}
