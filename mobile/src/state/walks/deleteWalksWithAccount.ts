import { sessionEnded } from '../session/sessionSlice';
import type { StoreContext } from '../store';
import { selectWalks } from './walksSlice';
import { deleteWalk } from './walkThunks';

/** Walks started while signed out, or by another account, stay on the phone. */
export function deleteWalksWithAccount({ store, startListening }: StoreContext): void {
  startListening({
    actionCreator: sessionEnded,
    async effect({ payload: { userId, reason } }) {
      if (reason !== 'accountDeleted') return;
      const ownWalks = selectWalks(store.getState()).filter(walk => walk.userId === userId);
      await Promise.all(ownWalks.map(walk => store.dispatch(deleteWalk(walk.id))));
    },
  });
}
