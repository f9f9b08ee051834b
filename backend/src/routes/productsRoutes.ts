import type { productsOperations } from '../../../core/contracts/products';
import type { Routes } from './defineRoute';

export const productsRoutes: Routes<typeof productsOperations> = {};
