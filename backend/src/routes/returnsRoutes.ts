import type { returnsOperations } from '../../../core/contracts/returns';
import { collectUnitReport } from '../services/returns/collectUnitReport';
import { requestUnitReports } from '../services/returns/requestUnitReports';
import { defineAccountRoute, type Routes } from './defineRoute';

export const returnsRoutes: Routes<typeof returnsOperations> = {
  requestUnitReports: defineAccountRoute(requestUnitReports),
  collectUnitReport: defineAccountRoute(collectUnitReport),
};
