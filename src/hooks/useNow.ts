import { type LocalDateTime, toLocalDateTime } from '@arzi/core/dates/calendarDate';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

let lastReading: LocalDateTime | undefined;

/** The wall clock. It returns the same object throughout a minute, so it can key a memo. */
export function getNow(): LocalDateTime {
  const reading = toLocalDateTime(new Date());
  if (reading.date !== lastReading?.date || reading.time !== lastReading.time)
    lastReading = reading;
  return lastReading;
}

function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function handleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    onChange();
  }
  handleTick();
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The wall clock, refreshed every minute and on return to the foreground. */
export function useNow(): LocalDateTime {
  return useSyncExternalStore(subscribeToClock, getNow);
}
