import type { StoreContext } from '../store';

export interface WalkController {
  /** Loads the saved walks. The runtime calls it once, after the packs are restored. */
  restoreWalks(): Promise<void>;
}

export function createWalkController(_context: StoreContext): WalkController {
  return { restoreWalks: async () => {} };
}
