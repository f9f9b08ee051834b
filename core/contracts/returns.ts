export const returnsOperations = {};
