import { encodeWithinSizeLimit, MAX_IMAGE_DIMENSION } from '../../src/services/imageLimits';

const selectFiles = (limit) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = limit > 1;
    input.onchange = () => resolve([...input.files].slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  });

const resizeImage = async (file) => {
  const bitmap = await window.createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const canvas = new window.OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await encodeWithinSizeLimit((qualityPercentage) =>
    canvas.convertToBlob({ type: 'image/jpeg', quality: qualityPercentage / 100 }),
  );
  return {
    uri: URL.createObjectURL(blob),
    formPart: new File([blob], 'image.jpg', { type: blob.type }),
  };
};

export const pickImagesFromFiles = async ({ limit }) =>
  Promise.all((await selectFiles(limit)).map(resizeImage));
