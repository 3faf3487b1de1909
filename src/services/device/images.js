import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';

import { encodeWithinSizeLimit, MAX_IMAGE_DIMENSION } from '../imageLimits';

const EXTRA_ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

const resizeImage = async (asset) => {
  const { uri, name } = await encodeWithinSizeLimit((qualityPercentage) =>
    ImageResizer.createResizedImage(
      asset.uri,
      MAX_IMAGE_DIMENSION,
      MAX_IMAGE_DIMENSION,
      'JPEG',
      qualityPercentage,
      EXTRA_ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    ),
  );
  return { uri, formPart: { uri, name, type: 'image/jpeg' } };
};

export const images = {
  pickImages: async ({ limit }) => {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: limit });
    if (response.errorCode) {
      throw new Error(
        `The image picker failed with ${response.errorCode}: ${response.errorMessage}`,
      );
    }
    // The picker ignores selectionLimit before Android 13.
    return Promise.all((response.assets ?? []).slice(0, limit).map(resizeImage));
  },
};
