import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** The clock in milliseconds, re-rendering the caller once a second. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
