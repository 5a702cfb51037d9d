import {useEffect, useEffectEvent, useState} from 'react';

/** The whole seconds left until `onEnd` is called. Stopping it sets it back. */
export function useCountdown(
  seconds: number,
  isRunning: boolean,
  onEnd: () => void,
): number {
  const [passed, setPassed] = useState(0);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const ticks = setInterval(() => setPassed(count => count + 1), 1000);
    const timer = setTimeout(() => end(), seconds * 1000);
    return () => {
      clearInterval(ticks);
      clearTimeout(timer);
      setPassed(0);
    };
  }, [isRunning, seconds]);
  return Math.max(1, seconds - passed);
}
