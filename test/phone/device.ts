import * as documentPicker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as imagePicker from 'expo-image-picker';
import * as notifications from 'expo-notifications';
import * as sharing from 'expo-sharing';
import type * as DocumentPicker from '../../__mocks__/expo-document-picker';
import type * as FileSystem from '../../__mocks__/expo-file-system';
import type * as ImagePicker from '../../__mocks__/expo-image-picker';
import type * as Notifications from '../../__mocks__/expo-notifications';
import type * as Sharing from '../../__mocks__/expo-sharing';

// The state of the faked native modules.
export const { nextPicks } = documentPicker as unknown as typeof DocumentPicker;
export const { disk, previewed } = fileSystem as unknown as typeof FileSystem;
export const { camera } = imagePicker as unknown as typeof ImagePicker;
export const { system } = notifications as unknown as typeof Notifications;
export const { shared } = sharing as unknown as typeof Sharing;

/** The contents of the files in a folder, as text. */
export function filesIn(folder: string): string[] {
  return [...disk]
    .flatMap(([uri, bytes]) =>
      bytes && uri.startsWith(folder) ? new TextDecoder().decode(bytes) : [],
    )
    .sort();
}

export const storedFiles = () => filesIn('file:///documents/files/');
