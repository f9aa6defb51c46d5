import { useEffect, useState } from 'react';

/** Returns the remaining seconds and a function that restarts the countdown. Time in the background counts. */
export default function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, []);

  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  return [Math.max(0, durationSeconds - elapsedSeconds), () => setStartTime(Date.now())];
}
