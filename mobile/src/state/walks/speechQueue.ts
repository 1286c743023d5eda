import type { SoundPlayer } from '../../device/sound/SoundPlayer';
import type { PlayingClip } from './guidanceSlice';

/** Highest first. */
const PRIORITIES = ['busyRoad', 'turn', 'arrival', 'story'] as const;
export type SpeechPriority = (typeof PRIORITIES)[number];

/** How long after a clip's duration its end callback counts as lost. */
const END_CALLBACK_TIMEOUT_MS = 2000;

export interface Utterance extends PlayingClip {
  path: string;
  /** Null for a clip with no caption. */
  text: string | null;
  durationMs: number;
  priority: SpeechPriority;
  /** True once the utterance no longer applies, such as a turn that the family has passed. */
  isStale?(): boolean;
}

/** Plays one clip at a time. */
export interface SpeechQueue {
  /** Queues by priority, and interrupts a clip that is stale or of lower priority. */
  enqueue(utterances: Utterance[]): void;
  /** For a tap: discards what is playing or queued, then plays `utterances` in the given order. */
  replace(utterances: Utterance[]): void;
  /** For a tap on a chapter: plays it after any direction, and defers a stop's lines until it ends. */
  interject(utterances: Utterance[]): void;
  /** Stops or dequeues each utterance that matches. */
  remove(predicate: (utterance: Utterance) => boolean): void;
}

export function compareByPriority(first: Utterance, second: Utterance): number {
  return PRIORITIES.indexOf(first.priority) - PRIORITIES.indexOf(second.priority);
}

function isUrgent({ priority }: Utterance): boolean {
  return priority === 'busyRoad' || priority === 'turn';
}

/** Keeps the newest of each id, so that crowded stops share one chime and one stock line. */
function removeDuplicates(utterances: Utterance[]): Utterance[] {
  return [...new Map(utterances.map(utterance => [utterance.id, utterance])).values()];
}

interface Playback {
  utterance: Utterance;
  deadlineMs: number;
  timer: ReturnType<typeof setTimeout>;
}

export function createSpeechQueue(
  sound: SoundPlayer,
  onPlayingChange: (utterance: Utterance | null) => void,
): SpeechQueue {
  let pending: Utterance[] = [];
  let playback: Playback | null = null;

  function startPlayback(utterance: Utterance): void {
    const timeoutMs = utterance.durationMs + END_CALLBACK_TIMEOUT_MS;
    function handleEnd(): void {
      if (playback === started) playNext();
    }
    // Timers freeze in the background, so `enqueue`, which runs on every reading, checks the
    // deadline too. The timer serves manual mode, which has no readings.
    const timer = setTimeout(handleEnd, timeoutMs);
    const started: Playback = { utterance, timer, deadlineMs: Date.now() + timeoutMs };
    playback = started;
    onPlayingChange(utterance);
    sound.play(utterance.path, handleEnd);
  }

  function dropStaleUtterances(): void {
    pending = pending.filter(utterance => !utterance.isStale?.());
  }

  function playNext(): void {
    dropStaleUtterances();
    switchTo(pending.shift());
  }

  function switchTo(utterance: Utterance | undefined): void {
    if (playback) clearTimeout(playback.timer);
    if (utterance) {
      startPlayback(utterance);
    } else if (playback) {
      playback = null;
      sound.stop();
      onPlayingChange(null);
    }
  }

  function canContinue({ utterance, deadlineMs }: Playback): boolean {
    return Date.now() < deadlineMs && (pending.length === 0 || !utterance.isStale?.());
  }

  return {
    enqueue(utterances) {
      pending = removeDuplicates([...pending, ...utterances]).sort(compareByPriority);
      dropStaleUtterances();
      if (!playback || !canContinue(playback)) {
        playNext();
      } else if (pending.length > 0 && compareByPriority(pending[0], playback.utterance) < 0) {
        // A clip can only restart from its beginning, which is too far back for a chapter.
        if (playback.utterance.priority !== 'story') {
          pending = [playback.utterance, ...pending].sort(compareByPriority);
        }
        playNext();
      }
    },
    replace(utterances) {
      pending = utterances.slice(1);
      switchTo(utterances.at(0));
    },
    interject(utterances) {
      const interrupted = playback && !isUrgent(playback.utterance) ? [playback.utterance] : [];
      const deferred = [...interrupted, ...pending]
        .filter(utterance => !isUrgent(utterance) && utterance.kind === 'guideLine')
        .map((utterance): Utterance => ({ ...utterance, priority: 'story' }));
      pending = [...pending.filter(isUrgent), ...utterances, ...deferred];
      if (!playback || interrupted.length > 0) playNext();
    },
    remove(predicate) {
      pending = pending.filter(utterance => !predicate(utterance));
      if (playback && predicate(playback.utterance)) playNext();
    },
  };
}
