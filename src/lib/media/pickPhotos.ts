import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

/** Gives files of about 500 KB, which upload within the request timeout on a weak network. */
const MAX_SIDE_PX = 1_600;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'library' | 'camera';

interface PickOptions {
  source: PhotoSource;
  maxCount: number;
}

export class CameraPermissionError extends Error {
  override readonly name = 'CameraPermissionError';
}

/** Returns the URIs of temporary JPEG files, or none when the user cancels. */
export async function pickPhotos(options: PickOptions): Promise<string[]> {
  const { assets } = await launchPicker(options);
  const uris: string[] = [];
  // One at a time, since a decoded photo takes about 50 MB. Some Android pickers ignore the limit.
  for (const asset of (assets ?? []).slice(0, options.maxCount))
    uris.push(await encodeAsJpeg(asset));
  return uris;
}

async function launchPicker({ source, maxCount }: PickOptions): Promise<ImagePickerResult> {
  if (source === 'library') {
    return launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
  }
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError('The camera permission was denied');
  return launchCameraAsync({ mediaTypes: 'images' });
}

/** Also runs on small photos: it converts HEIC, applies the orientation and drops GPS tags. */
async function encodeAsJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
