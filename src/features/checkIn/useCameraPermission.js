import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/ServicesContext';

/**
 * Requests the camera at mount, and reads the permission again on return from the OS settings.
 * Returns null until the user has answered, then 'granted', 'denied' or 'unavailable'.
 */
const useCameraPermission = () => {
  const { camera } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    camera.requestPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await camera.getPermission()) === 'granted') {
        setPermission('granted');
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return permission;
};

export default useCameraPermission;
