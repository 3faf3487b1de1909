import { render, screen } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { changeAppState } from '../../../../test/support/appState';
import CodeScanner from './CodeScanner';

jest.mock('react-native-vision-camera', () => require('../../../../test/support/visionCameraMock'));

const getCameraProps = () => screen.UNSAFE_getByType(Camera).props;

const scanCodes = (codes) => {
  const onScan = jest.fn();
  render(<CodeScanner isActive onScan={onScan} />);
  getCameraProps().codeScanner.onCodeScanned(codes);
  return onScan.mock.calls.flat();
};

beforeEach(() => changeAppState('active'));

test('reports only the first decoded value of a frame', () => {
  expect(scanCodes([{}, { value: 'first' }, { value: 'second' }])).toEqual(['first']);
});

test('ignores a frame whose codes could not be decoded', () => {
  expect(scanCodes([{}])).toEqual([]);
});

test('stops the camera in the background', async () => {
  render(<CodeScanner isActive />);

  await changeAppState('background');

  expect(getCameraProps().isActive).toBe(false);
});

test('restarts the camera when the app resumes', async () => {
  render(<CodeScanner isActive />);
  await changeAppState('background');

  await changeAppState('active');

  expect(getCameraProps().isActive).toBe(true);
});

test('renders nothing without a back camera', () => {
  useCameraDevice.mockReturnValueOnce(undefined);

  render(<CodeScanner isActive />);

  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});
