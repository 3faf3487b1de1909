import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { getLinkPath } from './linkPaths';

/** Calls the stable `listener` with the path of the launch link and of each later link. */
const useIncomingLinks = (listener) => {
  const { links, apiUrl } = useServices();

  useEffect(() => {
    const handleUrl = (url) => {
      const path = url && getLinkPath(url, apiUrl);
      if (typeof path === 'string') {
        listener(path);
      }
    };
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links, apiUrl, listener]);
};

export default useIncomingLinks;
