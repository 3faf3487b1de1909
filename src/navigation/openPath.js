let pendingPath = null;
let pathHandler = null;

/** Opens the screen of a link `path` now, or as soon as the signed-in navigator is ready. */
export const openPath = (path) => {
  if (pathHandler) {
    pathHandler(path);
  } else {
    pendingPath = path;
  }
};

/** Sends the pending path and all later ones to `handler`. Returns a function that detaches it. */
export const attachPathHandler = (handler) => {
  pathHandler = handler;
  if (pendingPath !== null) {
    handler(pendingPath);
    pendingPath = null;
  }
  return () => {
    pathHandler = null;
  };
};
