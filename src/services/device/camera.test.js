import { Camera } from 'react-native-vision-camera';

import { createTestServices } from '../../../test/support/createTestServices';
import { createCamera } from './camera';

jest.mock('react-native-vision-camera', () => require('../../../test/support/visionCameraMock'));

let storage;

beforeEach(() => {
  storage = createTestServices().services.storage;
  Camera.getAvailableCameraDevices.mockReturnValue([{ position: 'back' }]);
  Camera.getCameraPermissionStatus.mockReturnValue('denied');
  Camera.requestCameraPermission.mockResolvedValue('denied');
});

test("treats Android's denial before the first request as undetermined", async () => {
  expect(await createCamera(storage).getPermission()).toBe('undetermined');
});

test('reports a denied request as denied after a restart', async () => {
  await createCamera(storage).requestPermission();

  expect(await createCamera(storage).getPermission()).toBe('denied');
});

test('reports a phone without a back camera as unavailable', async () => {
  Camera.getAvailableCameraDevices.mockReturnValue([{ position: 'front' }]);

  expect(await createCamera(storage).getPermission()).toBe('unavailable');
});
