import { useEffect, useState } from 'react';
import { useIsMotionEnabled } from '../../kit/useIsMotionEnabled';
import { TWINKLE_STEP_MS } from './lightStringLayers';

/** A counter that advances while the lights twinkle. Otherwise null, and no timer runs. */
export function useTwinkleStep(isTwinkling: boolean): number | null {
  const isRunning = useIsMotionEnabled() && isTwinkling;
  const [step, setStep] = useState(0);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setStep(previous => previous + 1), TWINKLE_STEP_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return isRunning ? step : null;
}
