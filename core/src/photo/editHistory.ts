import isDeepEqual from 'fast-deep-equal';
import type { Decoration } from './decoration';

const MAX_UNDO_COUNT = 100;

interface EditHistory {
  past: Decoration[];
  present: Decoration;
  future: Decoration[];
}

type DecorationEdit = (decoration: Decoration) => Decoration;

export function createEditHistory(present: Decoration): EditHistory {
  return { past: [], present, future: [] };
}

export function reduceEditHistory(
  history: EditHistory,
  action: DecorationEdit | 'undo' | 'redo',
): EditHistory {
  const { past, present, future } = history;
  if (action === 'undo') {
    if (past.length === 0) return history;
    return {
      past: past.slice(0, -1),
      present: past[past.length - 1],
      future: [present, ...future],
    };
  }
  if (action === 'redo') {
    if (future.length === 0) return history;
    return { past: [...past, present], present: future[0], future: future.slice(1) };
  }
  const edited = action(present);
  if (isDeepEqual(edited, present)) return history;
  return { past: [...past, present].slice(-MAX_UNDO_COUNT), present: edited, future: [] };
}
