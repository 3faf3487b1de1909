import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';

const subscribeToAppState = (listener) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const isAppInBackground = () => AppState.currentState === 'background';

const CodeScanner = ({ isActive, onScan, onError, style }) => {
  const device = useCameraDevice('back');
  // The OS takes the camera from a background app, which an active Camera reports as an error.
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: (codes) => {
      const value = codes.find((code) => code.value)?.value;
      if (value) {
        onScan(value);
      }
    },
  });

  return device ? (
    <Camera
      device={device}
      isActive={isActive && !isInBackground}
      codeScanner={codeScanner}
      onError={onError}
      style={style}
    />
  ) : null;
};

export default CodeScanner;
