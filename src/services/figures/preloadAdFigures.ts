import type { HistoryScope } from './dayRowTable';

export async function preloadAdFigures(_scope: HistoryScope): Promise<void> {}
