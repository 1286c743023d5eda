import type { StoreContext } from '../store';

export async function startPhotos(_context: StoreContext): Promise<void> {}
