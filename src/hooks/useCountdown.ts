import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time';

/** Returns the whole seconds left, and the function that starts a new countdown. */
export function useCountdown(initialSeconds = 0): [number, (seconds: number) => void] {
  const [endsAt, setEndsAt] = useState(() => Date.now() + initialSeconds * SECOND_MS);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    // Read from the clock, because timers pause while the client is in the messages app.
    const timer = setInterval(
      () => setSecondsLeft(Math.max(0, Math.round((endsAt - Date.now()) / SECOND_MS))),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  function startCountdown(seconds: number): void {
    setEndsAt(Date.now() + seconds * SECOND_MS);
    setSecondsLeft(seconds);
  }

  return [secondsLeft, startCountdown];
}

/** Formats 84 as "1:24". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
