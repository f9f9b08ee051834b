export const campaignsOperations = {};
