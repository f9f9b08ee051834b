export const alertsOperations = {};
