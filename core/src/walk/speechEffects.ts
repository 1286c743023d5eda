import type { StockLineKey } from '../model/guide';
import type { EngineState, Transition } from './engineState';
import type { WalkLine } from './walkTrail';

export function sayStockLine({ effects }: Transition, key: StockLineKey): void {
  effects.push({ type: 'stockLine', key });
}

export function isSpoken({ progress }: EngineState, line: WalkLine): boolean {
  return progress.spokenLineIds.includes(line.id);
}

export function markSpoken(state: EngineState, line: WalkLine): void {
  if (isSpoken(state, line)) return;
  state.progress = { ...state.progress, spokenLineIds: [...state.progress.spokenLineIds, line.id] };
}

export function sayLine({ state, effects }: Transition, line: WalkLine): void {
  markSpoken(state, line);
  effects.push({ type: 'line', line });
}
