import { Camera } from 'react-native-vision-camera';

import { createPermission } from './permissions';

const PERMISSION_STATUSES = {
  granted: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

const hasBackCamera = () =>
  Camera.getAvailableCameraDevices().some((device) => device.position === 'back');

export const createCamera = (storage) =>
  createPermission({
    name: 'camera',
    storage,
    readStatus: () =>
      hasBackCamera() ? PERMISSION_STATUSES[Camera.getCameraPermissionStatus()] : 'unavailable',
    requestStatus: () => (hasBackCamera() ? Camera.requestCameraPermission() : 'unavailable'),
  });
