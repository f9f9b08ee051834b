export function useAlertsSync(): void {}
