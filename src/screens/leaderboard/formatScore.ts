import type { MonthlyScore } from '../../../core/contracts/leaderboard';
import { getPeriodRange } from '../../../core/leaderboard/periodKey';
import { formatDay } from '../../i18n/dates';
import { formatCount } from '../../i18n/figures';

export function formatScore({ periodKey, salesBucketUsd }: MonthlyScore) {
  return {
    month: formatDay(getPeriodRange(periodKey).start, 'monthAndYear'),
    bucket: `${formatCount(salesBucketUsd)} USD`,
  };
}
