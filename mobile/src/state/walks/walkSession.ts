import type { StockLineKey } from '@glimmerlane/core/model/guide';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { Walk } from '@glimmerlane/core/model/walk';
import { describeGuidance } from '@glimmerlane/core/walk/describeGuidance';
import { advanceWalk } from '@glimmerlane/core/walk/engine';
import { createEngineState } from '@glimmerlane/core/walk/engineState';
import type { WalkEffect, WalkEvent } from '@glimmerlane/core/walk/engineState';
import { isBetweenTurns } from '@glimmerlane/core/walk/guideLines';
import { isEffectStale } from '@glimmerlane/core/walk/staleness';
import { applyProgress, isSaveDue } from '@glimmerlane/core/walk/walkRecord';
import { prepareWalkTrail } from '@glimmerlane/core/walk/walkTrail';
import type { StoreContext } from '../store';
import { guidanceChanged, holdHandsCardToggled } from './guidanceSlice';
import type { Narrator } from './narrator';
import { createPackDetourPlanner } from './packDetourPlanner';
import { updateWalk } from './walkThunks';

/** Runs the walk engine for the active walk, and carries out its effects. */
export interface WalkSession {
  walkId: string;
  handleEvent(event: WalkEvent): void;
  sayStockLine(key: StockLineKey): void;
  /** Saves what is unsaved. Later events are ignored. */
  end(): void;
}

export function createWalkSession(
  { store, services }: StoreContext,
  narrator: Narrator,
  walk: Walk,
  pack: TrailPack,
): WalkSession {
  const walkId = walk.id;
  const guideLines = pack.guideLines.filter(line => line.guide === walk.guide);
  const planDetour = createPackDetourPlanner(services.device.files, walk);
  const trail = prepareWalkTrail({ ...pack, guideLines }, planDetour);
  let savedAtMs = Date.now();
  let state = createEngineState(trail, walk, savedAtMs);
  let savedProgress = state.progress;
  let isReminderStale: (() => boolean) | null = null;

  function saveProgress(): void {
    const { progress, fix } = state;
    const nowMs = Math.max(Date.now(), savedAtMs, fix?.timeMs ?? 0);
    const elapsedMs = nowMs - savedAtMs;
    savedAtMs = nowMs;
    savedProgress = progress;
    store.dispatch(
      updateWalk(walkId, stored => ({
        // Progress along this route means nothing on another version's.
        ...(stored.packVersion === pack.packVersion &&
          applyProgress(stored, pack, progress, new Date().toISOString())),
        activeMs: stored.activeMs + elapsedMs,
        lastPositionAt: fix ? new Date(fix.timeMs).toISOString() : stored.lastPositionAt,
      })),
    );
  }

  /** Once true it stays true, so that an old line is not revived by coming back this way. */
  function createStalenessCheck(effect: WalkEffect): () => boolean {
    const emittedState = state;
    let isStale = false;
    return () => (isStale ||= isEffectStale(effect, emittedState, state));
  }

  function announceEffects(effects: WalkEffect[]): void {
    narrator.announce(walkId, utterances =>
      effects.flatMap(effect => {
        const isStale = createStalenessCheck(effect);
        return utterances.getEffect(effect).map(utterance => ({ ...utterance, isStale }));
      }),
    );
    if (isBetweenTurns(trail, state)) narrator.clearStaleCaption();
  }

  function updateAlerts(effects: WalkEffect[]): void {
    const reminder = effects.find(({ type }) => type === 'busyRoad');
    if (reminder) {
      isReminderStale = createStalenessCheck(reminder);
      store.dispatch(holdHandsCardToggled(true));
    } else if (state.busyZoneIds.length === 0 && isReminderStale?.()) {
      isReminderStale = null;
      store.dispatch(holdHandsCardToggled(false));
    }

    if (reminder) services.device.vibrator.vibrate('warning');
    else if (effects.some(({ type }) => type === 'stop'))
      services.device.vibrator.vibrate('arrival');
  }

  return {
    walkId,
    handleEvent(event) {
      if (state.hasEnded) return;
      const step = advanceWalk(trail, state, event);
      state = step.state;
      if (!walk.manualMode) {
        store.dispatch(guidanceChanged({ walkId, guidance: describeGuidance(trail, state) }));
      }
      updateAlerts(step.effects);
      announceEffects(step.effects);
      // Last, because saving the final tick ends this session.
      if (isSaveDue(savedProgress, state.progress)) saveProgress();
    },
    sayStockLine: key => announceEffects([{ type: 'stockLine', key }]),
    end() {
      state = advanceWalk(trail, state, { type: 'leave' }).state;
      saveProgress();
    },
  };
}
