import { useCallback, useState } from 'react';

import { createUuid } from '../utils/uuid';

/** The key is stable across retries of one create request. Renew it after a success. */
const useIdempotencyKey = () => {
  const [idempotencyKey, setIdempotencyKey] = useState(createUuid);
  const renewIdempotencyKey = useCallback(() => setIdempotencyKey(createUuid()), []);
  return { idempotencyKey, renewIdempotencyKey };
};

export default useIdempotencyKey;
