import type { Figure } from '../metrics';

/** `part` as a fraction of `whole`. */
export function calculateShare(part: Figure, whole: Figure): Figure {
  return part === null || !whole ? null : part / whole;
}
