import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { release, takeBytes } from './localFiles';

export interface PickedImage {
  uri: string;
  /** 0 where the picker does not tell. */
  pixels: number;
  /** A MIME type or a file name. */
  type: string;
}

function imagesOf({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, width, height, mimeType }) => ({
    uri,
    pixels: width * height,
    type: mimeType ?? uri,
  }));
}

/** The system's gallery needs no permission. */
export async function pickFromGallery(selectionLimit: number): Promise<PickedImage[]> {
  return imagesOf(
    await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    }),
  );
}

export async function takePhoto(): Promise<PickedImage[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return imagesOf(await launchCameraAsync({ mediaTypes: 'images' }));
}

/** What the camera took while Android had ended the app. */
export async function pendingPhotos(): Promise<PickedImage[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? imagesOf(result) : [];
}

/** A JPEG would turn their transparent parts black. */
const MAY_BE_TRANSPARENT = /(png|gif|webp|svg(\+xml)?)$/i;

/** The pixels alone: upright, without tags, and never enlarged. */
export async function reencode(
  { uri, type }: PickedImage,
  longEdge: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: longEdge, maxHeight: longEdge });
  try {
    const image = await context.renderAsync();
    const format = MAY_BE_TRANSPARENT.test(type) ? SaveFormat.PNG : SaveFormat.JPEG;
    const saved = await image.saveAsync({ format, compress: 0.8 });
    image.release();
    return await takeBytes(saved.uri);
  } finally {
    context.release();
    release(uri);
  }
}
