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
}

function imagesOf({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, pixels: width * height }));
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

/** A JPEG of the pixels alone: upright, without tags, and never enlarged. */
export async function reencode(uri: string, longEdge: number): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: longEdge, maxHeight: longEdge });
  try {
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    image.release();
    return await takeBytes(saved.uri);
  } finally {
    context.release();
    release(uri);
  }
}
