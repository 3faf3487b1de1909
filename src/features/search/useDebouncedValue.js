import { useEffect, useState } from 'react';

const useDebouncedValue = (value, delayMilliseconds) => {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
    return () => clearTimeout(timer);
  }, [value, delayMilliseconds]);

  return debouncedValue;
};

export default useDebouncedValue;
