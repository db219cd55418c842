import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

export const camera = { allows: true, isGranted: false, hasPendingPhoto: false };

beforeEach(() => Object.assign(camera, { allows: true, isGranted: false, hasPendingPhoto: false }));

export async function launchImageLibraryAsync() {
  const file = new File(Paths.cache, `${randomUUID()}.heic`);
  await file.write(new TextEncoder().encode('4000x3000 GPS'));
  return { canceled: false, assets: [{ uri: file.uri, width: 4000, height: 3000 }] };
}

export async function requestCameraPermissionsAsync() {
  camera.isGranted = camera.allows;
  return { granted: camera.isGranted };
}

export async function launchCameraAsync() {
  if (!camera.isGranted) throw new Error('Missing camera permission');
  return launchImageLibraryAsync();
}

export async function getPendingResultAsync() {
  const { hasPendingPhoto } = camera;
  camera.hasPendingPhoto = false;
  return hasPendingPhoto ? launchImageLibraryAsync() : null;
}
