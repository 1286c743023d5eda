import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { Walk } from '@glimmerlane/core/model/walk';
import { describeGuidance } from '@glimmerlane/core/walk/describeGuidance';
import { advanceWalk } from '@glimmerlane/core/walk/engine';
import { createEngineState } from '@glimmerlane/core/walk/engineState';
import type { WalkEffect, WalkEvent } from '@glimmerlane/core/walk/engineState';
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
  greet(): void;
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

  function speak(effects: WalkEffect[]): void {
    const emittedState = state;
    narrator.announce(walkId, utterances =>
      effects.flatMap(effect =>
        utterances.getEffect(effect).map(utterance => ({
          ...utterance,
          isStale: () => isEffectStale(effect, emittedState, state),
        })),
      ),
    );
  }

  function alertFamily(effects: WalkEffect[]): void {
    if (effects.some(({ type }) => type === 'busyRoad')) {
      store.dispatch(holdHandsCardToggled(true));
      services.device.vibrator.vibrate('warning');
    } else if (effects.some(({ type }) => type === 'stop')) {
      services.device.vibrator.vibrate('arrival');
    }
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
      alertFamily(step.effects);
      speak(step.effects);
      // Last, because saving the final tick ends this session.
      if (isSaveDue(savedProgress, state.progress)) saveProgress();
    },
    greet: () =>
      speak([{ type: 'stockLine', key: walk.progressM === null ? 'greeting' : 'welcomeBack' }]),
    end() {
      state = advanceWalk(trail, state, { type: 'leave' }).state;
      saveProgress();
    },
  };
}
