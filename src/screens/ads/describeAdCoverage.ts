import { t } from 'i18next';
import { getShortenedRange, type ChannelAdTotal } from '../../../core/adSummary';
import { groupBy } from '../../../core/lists';
import { formatDayRange } from '../../i18n/dates';
import { joinChannelNames } from '../../i18n/names';

/** One sentence for each distinct range that is shorter than the one asked for. */
export function describeAdCoverage(totals: ChannelAdTotal[]): string[] {
  const shortenedChannels = totals.flatMap((total) => {
    const range = getShortenedRange(total, total.range);
    return range ? { channel: total.channel, dates: formatDayRange(range) } : [];
  });
  return [...groupBy(shortenedChannels, ({ dates }) => dates)].map(([dates, channels]) =>
    t('ads.notes.covered', { names: joinChannelNames(channels), dates }),
  );
}
