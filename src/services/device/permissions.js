/**
 * Wraps an OS permission whose `readStatus` and `requestStatus` resolve to 'granted', 'denied'
 * or 'undetermined'. Android reports 'denied' before the first request too, so the request is
 * recorded in `storage` to distinguish the two.
 */
export const createPermission = ({ name, storage, readStatus, requestStatus }) => {
  const storageKey = `permissionRequested:${name}`;
  return {
    getPermission: async () => {
      const status = await readStatus();
      const wasRequested = (await storage.getItem(storageKey)) !== null;
      return status === 'denied' && !wasRequested ? 'undetermined' : status;
    },
    requestPermission: async () => {
      await storage.setItem(storageKey, 'true');
      return requestStatus();
    },
  };
};
