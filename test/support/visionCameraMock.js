const BACK_CAMERA = { position: 'back' };

/** react-native-vision-camera, which ships no Jest mock, on a phone with a permitted camera. */
module.exports = {
  Camera: Object.assign(() => null, {
    getAvailableCameraDevices: jest.fn(() => [BACK_CAMERA]),
    getCameraPermissionStatus: jest.fn(() => 'granted'),
    requestCameraPermission: jest.fn(async () => 'granted'),
  }),
  useCameraDevice: jest.fn(() => BACK_CAMERA),
  useCodeScanner: (codeScanner) => codeScanner,
};
