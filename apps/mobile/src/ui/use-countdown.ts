import { SECOND_MS } from '@all-one/protocol';
import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts to a deadline, not in ticks, because timers stop while the app is in the background. */
export function useCountdown(durationMs: number): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + durationMs);
  const [remainingMs, setRemainingMs] = useState(durationMs);
  const remainingSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setRemainingMs(deadlineMs - Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function restartCountdown(): void {
    setDeadlineMs(Date.now() + durationMs);
    setRemainingMs(durationMs);
  }

  return { remainingSeconds, restartCountdown };
}
