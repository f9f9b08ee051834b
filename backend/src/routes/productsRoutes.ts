import type { productsOperations } from '../../../core/contracts/products';
import { describeProducts } from '../services/products/describeProducts';
import { defineAccountRoute, type Routes } from './defineRoute';

export const productsRoutes: Routes<typeof productsOperations> = {
  describeProducts: defineAccountRoute(describeProducts),
};
