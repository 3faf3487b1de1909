import { useCallback, useEffect, useState } from 'react';

import { useRuntime } from '../../store/RuntimeContext';

const readDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/**
 * Downloads the image at `path` with the user's token and returns `{uri, hasFailed, retry}`.
 * The image stays in memory, so neither the persisted cache nor the image cache keeps evidence.
 */
const useEvidenceImage = (path) => {
  const { session } = useRuntime();
  const [download, setDownload] = useState({});

  const downloadImage = useCallback(async () => {
    setDownload({});
    try {
      const blob = await session.sendAuthorizedRequest({ url: path, responseType: 'blob' });
      setDownload({ uri: await readDataUri(blob) });
    } catch {
      setDownload({ hasFailed: true });
    }
  }, [path, session]);

  useEffect(() => {
    downloadImage();
  }, [downloadImage]);

  return { ...download, retry: downloadImage };
};

export default useEvidenceImage;
