import type { SalesRow } from '../../../core/contracts/sales';
import { defineDayRowTable } from './dayRowTable';

export const salesTable = defineDayRowTable<SalesRow>('sales', 3);
