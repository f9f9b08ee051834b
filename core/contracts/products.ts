export const productsOperations = {};
