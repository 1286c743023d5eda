import type { WalkEvent } from '@glimmerlane/core/walk/engineState';
import i18next from 'i18next';
import { showToast } from '../../components/kit/showToast';
import type { RootState } from '../rootReducer';
import type { StoreContext } from '../store';
import { playingClipChanged, selectIsClipPlaying, serviceFailingChanged } from './guidanceSlice';
import { selectWalkPack } from './walkSelectors';
import { selectActiveWalk, selectWalk } from './walksSlice';
import { updateWalk } from './walkThunks';

const SIGNAL_CHECK_INTERVAL_MS = 5000;
const FINISH_SPEECH_TIMEOUT_MS = 30_000;

function selectTrackedWalkId(state: RootState): string | undefined {
  const walk = selectActiveWalk(state);
  return walk?.manualMode ? undefined : walk?.id;
}

/** The only code that starts or stops location and the foreground service. */
export function manageTracking(
  { store, services, startListening }: StoreContext,
  onEvent: (event: WalkEvent) => void,
): void {
  const { location, foregroundService } = services.device;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;
  let serviceStopTimer: ReturnType<typeof setTimeout> | null = null;

  function completeDeferredServiceStop(): void {
    if (serviceStopTimer === null) return;
    clearTimeout(serviceStopTimer);
    serviceStopTimer = null;
    void foregroundService.stop();
  }

  // Only a timer can notice that readings have stopped.
  function scheduleSignalCheck(): void {
    signalTimer = setTimeout(() => {
      scheduleSignalCheck();
      onEvent({ type: 'clock', nowMs: Date.now() });
    }, SIGNAL_CHECK_INTERVAL_MS);
  }

  function startTracking(walkId: string): void {
    const trailName = selectWalkPack(store.getState(), walkId)?.name;
    completeDeferredServiceStop();
    store.dispatch(serviceFailingChanged(false));
    foregroundService
      .start({
        title: i18next.t('tracking.notificationTitle', { trailName }),
        text: i18next.t('tracking.notificationText'),
      })
      .catch(() => {
        store.dispatch(serviceFailingChanged(true));
        showToast(i18next.t('tracking.serviceFailed'), 'error');
      });
    scheduleSignalCheck();
    location.startWatch(
      reading => onEvent({ type: 'reading', reading, nowMs: Date.now() }),
      failure => {
        // 'unavailable' may pass, and the signal check reports it if it lasts.
        if (failure === 'denied') store.dispatch(updateWalk(walkId, () => ({ manualMode: true })));
      },
    );
  }

  function stopTracking(walkId: string): void {
    location.stopWatch();
    clearTimeout(signalTimer);
    const state = store.getState();
    // Android 17 blocks background sound without the service, so it outlasts the closing words.
    if (selectWalk(state, walkId)?.state === 'finished' && selectIsClipPlaying(state)) {
      serviceStopTimer = setTimeout(completeDeferredServiceStop, FINISH_SPEECH_TIMEOUT_MS);
    } else {
      void foregroundService.stop();
    }
  }

  startListening({
    actionCreator: playingClipChanged,
    effect({ payload: clip }) {
      if (clip === null) completeDeferredServiceStop();
    },
  });

  startListening({
    predicate: (_action, state, previous) =>
      selectTrackedWalkId(state) !== selectTrackedWalkId(previous),
    effect(_action, { getOriginalState }) {
      const previousWalkId = selectTrackedWalkId(getOriginalState());
      if (previousWalkId !== undefined) stopTracking(previousWalkId);
      const walkId = selectTrackedWalkId(store.getState());
      if (walkId !== undefined) startTracking(walkId);
    },
  });
}
