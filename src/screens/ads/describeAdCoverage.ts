import { t } from 'i18next';
import { getShortenedRange, type ChannelAdTotal } from '../../../core/adSummary';
import { formatDayRange } from '../../i18n/dates';
import { joinChannelNames } from '../../i18n/names';

/** One sentence for each distinct range that is shorter than the one asked for. */
export function describeAdCoverage(totals: ChannelAdTotal[]): string[] {
  const shortenedChannels = totals.flatMap((total) => {
    const range = getShortenedRange(total, total.range);
    return range ? { channel: total.channel, dates: formatDayRange(range) } : [];
  });
  return [...new Set(shortenedChannels.map(({ dates }) => dates))].map((dates) => {
    const names = joinChannelNames(shortenedChannels.filter((item) => item.dates === dates));
    return t('ads.notes.covered', { names, dates });
  });
}
