import type { RootState } from '../rootReducer';
import type { StoreContext } from '../store';
import { guidanceEnded } from './guidanceSlice';
import type { Narrator } from './narrator';
import { selectWalkPack } from './walkSelectors';
import { createWalkSession } from './walkSession';
import type { WalkSession } from './walkSession';
import { selectActiveWalk, selectWalk } from './walksSlice';

/** Changes whenever the engine must start afresh. */
function selectSessionKey(state: RootState): string | undefined {
  const walk = selectActiveWalk(state);
  return walk && [walk.id, walk.packVersion, walk.guide, walk.manualMode].join();
}

/** Keeps one session open for the active walk. Returns a getter for it. */
export function manageWalkSession(
  context: StoreContext,
  narrator: Narrator,
): () => WalkSession | null {
  const { store } = context;
  let session: WalkSession | null = null;

  function closeSession(): void {
    if (!session) return;
    session.end();
    // The guide's closing words outlast the walk.
    if (selectWalk(store.getState(), session.walkId)?.state !== 'finished') narrator.reset();
    session = null;
    store.dispatch(guidanceEnded());
  }

  context.startListening({
    predicate: (_action, state, previous) => selectSessionKey(state) !== selectSessionKey(previous),
    effect() {
      const previousWalkId = session?.walkId;
      closeSession();
      const walk = selectActiveWalk(store.getState());
      const pack = walk && selectWalkPack(store.getState(), walk.id);
      if (!walk || !pack) return;
      narrator.reset();
      session = createWalkSession(context, narrator, walk, pack);
      if (walk.id === previousWalkId) return;
      session.sayStockLine(walk.progressM === null ? 'greeting' : 'welcomeBack');
    },
  });

  return () => session;
}
