import { useRef } from 'react';

/**
 * Wraps `onPress` so that it runs once per task. A busy JavaScript thread receives both taps of a
 * double tap in one task, before React can render the control as busy or unmount it.
 */
export function useSinglePress<PressEvent>(
  onPress: ((event: PressEvent) => void) | null | undefined,
): (event: PressEvent) => void {
  const isHandled = useRef(false);
  return (event) => {
    if (isHandled.current) return;
    isHandled.current = true;
    void Promise.resolve().then(() => (isHandled.current = false));
    onPress?.(event);
  };
}
