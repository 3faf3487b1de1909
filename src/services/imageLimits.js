// The server enforces the same limits on every uploaded image.
export const MAX_IMAGE_DIMENSION = 1600;
const MAX_IMAGE_BYTES = 1_000_000;

const JPEG_QUALITY_PERCENTAGES = [85, 70, 50, 30, 10];

/**
 * Returns the first result of `encodeImage(qualityPercentage)` whose `size` is
 * within MAX_IMAGE_BYTES, from the highest JPEG quality to the lowest.
 */
export const encodeWithinSizeLimit = async (encodeImage) => {
  for (const qualityPercentage of JPEG_QUALITY_PERCENTAGES) {
    const image = await encodeImage(qualityPercentage);
    if (image.size <= MAX_IMAGE_BYTES) {
      return image;
    }
  }
  throw new Error(`The image exceeds ${MAX_IMAGE_BYTES} bytes at the lowest JPEG quality.`);
};
