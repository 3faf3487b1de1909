import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';

const CodeScanner = ({ isActive, onScan, onError, style }) => {
  const device = useCameraDevice('back');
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
      isActive={isActive}
      codeScanner={codeScanner}
      onError={onError}
      style={style}
    />
  ) : null;
};

export default CodeScanner;
