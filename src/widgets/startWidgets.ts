export function startWidgets(): void {}
