import type { StoreContext } from '../store';

export async function startExplore(_context: StoreContext): Promise<void> {}
