export function useAdsSync(): void {}
