import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Resolves to the URI of a JPEG copy whose longer side is at most `maxDimension`. */
export async function shrinkImage({ uri, width, height }, maxDimension) {
  const manipulation = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxDimension) {
    manipulation.resize(width >= height ? { width: maxDimension } : { height: maxDimension });
  }
  const image = await manipulation.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  manipulation.release();
  image.release();
  return savedImage.uri;
}
