import { useEffect, useState } from 'react';

const RESEND_DELAY_SECONDS = 30;

interface ResendCountdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Reads the clock on each tick, because timers stop while the user is in the mail app. */
export function useResendCountdown(): ResendCountdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = RESEND_DELAY_SECONDS - Math.round((Date.now() - startTime) / 1000);
      setRemainingSeconds(Math.max(seconds, 0));
      if (seconds <= 0) clearInterval(timer);
    }, 1000);
    return () => clearInterval(timer);
  }, [startTime]);

  return {
    remainingSeconds,
    restartCountdown() {
      setStartTime(Date.now());
      setRemainingSeconds(RESEND_DELAY_SECONDS);
    },
  };
}
