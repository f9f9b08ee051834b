import type { Figure } from '../../../core/metrics';
import type { ColorName } from '../../theme';

export function getNetColor(netMinor: Figure): ColorName {
  if (!netMinor) return 'text';
  return netMinor < 0 ? 'error' : 'success';
}
