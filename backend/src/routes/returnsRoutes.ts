import type { returnsOperations } from '../../../core/contracts/returns';
import type { Routes } from './defineRoute';

export const returnsRoutes: Routes<typeof returnsOperations> = {};
