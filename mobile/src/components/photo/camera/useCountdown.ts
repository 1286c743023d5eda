import { useEffect, useRef, useState } from 'react';

interface Countdown {
  /** Null while no countdown runs. */
  remainingSeconds: number | null;
  start(seconds: number): void;
  cancel(): void;
}

/** The countdown is cancelled when `isEnabled` becomes false. */
export function useCountdown(isEnabled: boolean, onEnd: () => void): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const onEndRef = useRef(onEnd);
  useEffect(() => {
    onEndRef.current = onEnd;
  });

  useEffect(() => {
    if (!isEnabled) setRemainingSeconds(null);
    if (!isEnabled || remainingSeconds === null) return undefined;
    const timer = setTimeout(() => {
      const hasEnded = remainingSeconds === 1;
      setRemainingSeconds(hasEnded ? null : remainingSeconds - 1);
      if (hasEnded) onEndRef.current();
    }, 1000);
    return () => clearTimeout(timer);
  }, [isEnabled, remainingSeconds]);

  return { remainingSeconds, start: setRemainingSeconds, cancel: () => setRemainingSeconds(null) };
}
