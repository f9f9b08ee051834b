import type { BackendContext } from '../../context';

export async function runMaintenance(_context: BackendContext, _tickMs: number): Promise<void> {}
