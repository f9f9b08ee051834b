import type { salesOperations } from '../../../core/contracts/sales';
import { getHourlyOrders } from '../services/sales/getHourlyOrders';
import { streamSales } from '../services/sales/streamSales';
import { defineAccountRoute, type Routes } from './defineRoute';

export const salesRoutes: Routes<typeof salesOperations> = {
  streamSales: defineAccountRoute(streamSales),
  getHourlyOrders: defineAccountRoute(getHourlyOrders),
};
