import { t } from 'i18next';
import type { Figure } from '../../core/metrics';
import { formatCount, formatDecimal, formatRatio } from './figures';

const COMPACT_UNITS = [
  { name: 'billion', size: 1e9 },
  { name: 'million', size: 1e6 },
  { name: 'thousand', size: 1e3 },
] as const;

/** For axis ticks, such as "1.5K". Hermes on iOS has no compact notation. */
export function formatCompact(value: number): string {
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(value) >= size);
  if (!unit) return formatCount(value);
  const scaledValue = value / unit.size;
  return t(`analytics.compact.${unit.name}`, {
    value: formatDecimal(scaledValue, Number.isInteger(scaledValue) ? 0 : 1),
  });
}

/** Hermes on iOS has no `signDisplay`. */
export function formatSignedRatio(ratio: Figure): string {
  return `${ratio !== null && ratio > 0 ? '+' : ''}${formatRatio(ratio)}`;
}
