import type { healthOperations } from '../../../core/contracts/health';
import type { Routes } from './defineRoute';

export const healthRoutes: Routes<typeof healthOperations> = {};
