import type { salesOperations } from '../../../core/contracts/sales';
import { streamSales } from '../services/sales/streamSales';
import { defineAccountRoute, type Routes } from './defineRoute';

export const salesRoutes: Routes<typeof salesOperations> = {
  streamSales: defineAccountRoute(streamSales),
};
