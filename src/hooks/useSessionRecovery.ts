export function useSessionRecovery(): void {}
