import type { campaignsOperations } from '../../../core/contracts/campaigns';
import type { Routes } from './defineRoute';

export const campaignsRoutes: Routes<typeof campaignsOperations> = {};
