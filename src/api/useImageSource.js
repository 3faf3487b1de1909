import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';
import { useRuntime } from '../store/RuntimeContext';
import useIsOnline from '../store/useIsOnline';

/** Returns an `Image` source for a server `path` that needs the token, or undefined without one. */
const useImageSource = (path) => {
  const { apiUrl } = useServices();
  const { session } = useRuntime();
  const isOnline = useIsOnline();
  const [source, setSource] = useState();

  useEffect(() => {
    let isCurrent = true;
    session
      .getAccessToken()
      .then(
        (token) => ({ uri: `${apiUrl}${path}`, headers: { Authorization: `Bearer ${token}` } }),
        () => undefined,
      )
      .then((nextSource) => isCurrent && setSource(nextSource));
    return () => {
      isCurrent = false;
    };
  }, [apiUrl, path, session, isOnline]);

  return source;
};

export default useImageSource;
