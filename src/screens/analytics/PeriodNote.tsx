import { getOverallRange } from '../../../core/analytics/currencyGroups';
import type { DayRange } from '../../../core/days';
import { formatDayRange } from '../../i18n/dates';
import CardNote from './CardNote';

type PeriodNoteProps = { channels: { range: DayRange }[]; text: string };

/** Names the days once, above a list of marketplace cards. */
export default function PeriodNote({ channels, text }: PeriodNoteProps) {
  if (channels.length === 0) return null;
  return <CardNote text={`${formatDayRange(getOverallRange(channels))} · ${text}`} />;
}
