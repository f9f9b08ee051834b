import { t } from 'i18next';
import type { DayRange } from '../../core/days';
import type { TodayEntry } from '../../core/todayTimeline';
import { formatDay, formatMoment, getPhoneDay } from '../i18n/dates';
import { UNKNOWN_FIGURE, formatMinorAmount, formatCount } from '../i18n/figures';
import { getChannelName } from '../i18n/names';
import type { WidgetContent, WidgetSnapshot } from './widgetPublisher';

function joinParts(parts: string[]): string {
  return parts.filter((part) => part !== '').join(' · ');
}

function formatDays(days: DayRange | null): string {
  if (!days) return t('periods.names.today');
  return [...new Set([days.start, days.end])].map((day) => formatDay(day, 'short')).join(' – ');
}

function describeMissingChannels({ days, missingChannels }: TodayEntry): string {
  const [firstChannel] = missingChannels;
  if (!days || !firstChannel) return '';
  return t('widgets.missing', {
    count: missingChannels.length,
    name: getChannelName(firstChannel),
  });
}

function describeUpdate(entry: TodayEntry): Pick<WidgetContent, 'status' | 'time'> {
  const { days, missingChannels, updatedAtMs } = entry;
  if (updatedAtMs === null) {
    const hasAccount = missingChannels.length > 0;
    return { status: t(hasAccount ? 'widgets.neverUpdated' : 'widgets.disconnected'), time: '' };
  }

  const time = formatMoment(updatedAtMs, updatedAtMs);
  if (days) return { status: t('widgets.updated', { time }), time };
  // An entry without figures can stay for days, so its time needs a date.
  const day = formatDay(getPhoneDay(updatedAtMs), 'short');
  return { status: t('widgets.updatedOnDay', { day, time }), time: '' };
}

function formatOrders({ orderCount, missingChannels }: TodayEntry): string {
  const figure = formatCount(orderCount);
  const isPartial = orderCount !== null && missingChannels.length > 0;
  return isPartial ? t('widgets.atLeast', { figure }) : figure;
}

function formatSales({ currencyLines }: TodayEntry): string[] {
  if (currencyLines.length === 0) return [UNKNOWN_FIGURE];
  // Zero amounts come last, so that a small widget omits those first.
  return [
    ...currencyLines.filter(({ salesMinor }) => salesMinor !== 0),
    ...currencyLines.filter(({ salesMinor }) => salesMinor === 0),
  ].map(({ salesMinor, currency }) => formatMinorAmount(salesMinor, currency));
}

export function formatWidgetSnapshot(timeline: TodayEntry[]): WidgetSnapshot {
  return timeline.map((entry) => {
    const captions = {
      day: formatDays(entry.days),
      note: describeMissingChannels(entry),
      ...describeUpdate(entry),
    };
    return {
      startMs: entry.startMs,
      contents: {
        TodayOrders: { ...captions, title: t('dashboard.orders'), figures: [formatOrders(entry)] },
        TodaySales: { ...captions, title: t('dashboard.sales'), figures: formatSales(entry) },
      },
    };
  });
}

/** Keeps the first `maxFigureCount` figures, and counts the others in the note. */
export function limitFigures(content: WidgetContent, maxFigureCount: number): WidgetContent {
  const omittedCount = content.figures.length - maxFigureCount;
  if (omittedCount <= 0) return content;
  return {
    ...content,
    figures: content.figures.slice(0, maxFigureCount),
    note: joinParts([t('widgets.moreCurrencies', { count: omittedCount }), content.note]),
  };
}

/** The whole content as one line of text. */
export function describeWidgetContent(content: WidgetContent): string {
  return joinParts([content.title, content.day, ...content.figures, content.note, content.status]);
}
