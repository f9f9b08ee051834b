export const entitlementOperations = {};
