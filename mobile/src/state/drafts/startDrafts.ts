import type { StoreContext } from '../store';

export async function startDrafts(_context: StoreContext): Promise<void> {}
