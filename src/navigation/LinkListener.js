import { isProviderCallback } from './linkPaths';
import { openPath } from './openPath';
import useIncomingLinks from './useIncomingLinks';

const handlePath = (path) => {
  if (!isProviderCallback(path)) {
    openPath(path);
  }
};

/** Mounted outside the error boundary, so that a recovery does not reopen the launch link. */
const LinkListener = () => {
  useIncomingLinks(handlePath);
  return null;
};

export default LinkListener;
