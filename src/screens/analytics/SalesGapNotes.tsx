import { useTranslation } from 'react-i18next';
import type { ChannelSummary } from '../../../core/salesSummary';
import { joinChannelNames } from '../../i18n/names';
import CardNote from './CardNote';

/** Names the marketplaces that a total of `channels` lacks, wholly or on some days. */
export default function SalesGapNotes({ channels }: { channels: ChannelSummary[] }) {
  const { t } = useTranslation();
  const incompleteChannels = channels.filter(({ isComplete }) => !isComplete);
  return (['missing', 'partial'] as const).map((gap) => {
    const names = joinChannelNames(
      incompleteChannels.filter(({ orderCount }) => (orderCount === null) === (gap === 'missing')),
    );
    return names ? <CardNote key={gap} isWarning text={t(`dashboard.${gap}`, { names })} /> : null;
  });
}
