import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';

import { images } from './images';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const PHOTO = { uri: 'file:///photo.heic' };
const createResult = (name, size) => ({ uri: `file:///${name}`, name, size });

beforeEach(() => {
  jest.resetAllMocks();
  launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });
  ImageResizer.createResizedImage.mockResolvedValue(createResult('small.jpg', 1_000_000));
});

test('scales a photo down to a JPEG within 1600 px, without metadata', async () => {
  await images.pickImages({ limit: 1 });

  const [uri, width, height, format, , , , keepsMetadata, options] =
    ImageResizer.createResizedImage.mock.lastCall;
  expect({ uri, width, height, format, keepsMetadata, options }).toEqual({
    uri: PHOTO.uri,
    width: 1600,
    height: 1600,
    format: 'JPEG',
    keepsMetadata: false,
    options: { mode: 'contain', onlyScaleDown: true },
  });
});

test('lowers the quality until the file is within 1 MB', async () => {
  ImageResizer.createResizedImage.mockResolvedValueOnce(createResult('large.jpg', 1_000_001));

  const [image] = await images.pickImages({ limit: 1 });

  expect(image.formPart).toEqual({
    uri: 'file:///small.jpg',
    name: 'small.jpg',
    type: 'image/jpeg',
  });
});

test('rejects an image that exceeds 1 MB at every quality', async () => {
  ImageResizer.createResizedImage.mockResolvedValue(createResult('large.jpg', 1_000_001));

  await expect(images.pickImages({ limit: 1 })).rejects.toThrow('exceeds 1000000 bytes');
});

test('applies the limit when the picker ignores it', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [PHOTO, PHOTO, PHOTO] });

  expect(await images.pickImages({ limit: 2 })).toHaveLength(2);
});

test('returns no images when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await images.pickImages({ limit: 3 })).toEqual([]);
});

test("rejects with the picker's error code", async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission', errorMessage: 'Denied' });

  await expect(images.pickImages({ limit: 1 })).rejects.toThrow('permission');
});
