export function registerBackgroundSync(): void {}
