import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, so time in the background counts too. */
const useCountdown = (durationSeconds) => {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const updateRemainingSeconds = () =>
      setRemainingSeconds(
        Math.max(0, durationSeconds - Math.floor((Date.now() - startedAt) / 1000)),
      );
    updateRemainingSeconds();
    const timer = setInterval(updateRemainingSeconds, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, startedAt]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
};

export default useCountdown;
