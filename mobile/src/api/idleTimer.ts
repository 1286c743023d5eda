interface IdleTimer {
  restart(): void;
  cancel(): void;
}

/** Calls `onTimeout` once `timeoutMs` passes without a `restart`. */
export function startIdleTimer(timeoutMs: number, onTimeout: () => void): IdleTimer {
  let timer = setTimeout(onTimeout, timeoutMs);
  let isCancelled = false;
  return {
    restart() {
      clearTimeout(timer);
      if (!isCancelled) timer = setTimeout(onTimeout, timeoutMs);
    },
    cancel() {
      isCancelled = true;
      clearTimeout(timer);
    },
  };
}
