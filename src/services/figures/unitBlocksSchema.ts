import { z } from 'zod';
import { REPORT_ASIN_PATTERN } from '../../../core/contracts/returns';
import type { UnitBlock } from '../../../core/returns/unitBlocks';

const DAY_PATTERN = z.regexes.date;

function isDay(value: unknown): boolean {
  return typeof value === 'string' && DAY_PATTERN.test(value);
}

function isProductUnits(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'string' &&
    REPORT_ASIN_PATTERN.test(value[0]) &&
    Number.isSafeInteger(value[1]) &&
    value[1] >= 0 &&
    (value.length === 2 || (value.length === 3 && typeof value[2] === 'string'))
  );
}

function isUnitBlock(value: Partial<UnitBlock> | null): boolean {
  return (
    Array.isArray(value?.products) &&
    value.products.every(isProductUnits) &&
    isDay(value.start) &&
    (value.end === value.start || isDay(value.end)) &&
    Number.isSafeInteger(value.requestedAtMs) &&
    (value.isUnconfirmed === undefined || typeof value.isUnconfirmed === 'boolean')
  );
}

/** Predicates are several times faster than a schema per block, and "All time" reads thousands. */
export const unitBlocksSchema = z.custom<UnitBlock[]>(
  (blocks) => Array.isArray(blocks) && blocks.every(isUnitBlock),
);
