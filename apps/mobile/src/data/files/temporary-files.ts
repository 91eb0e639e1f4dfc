import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { OUTPUT_DIRECTORY } from './file-types';

/** The copy of a file that the user picked, in the cache directory. */
export const INPUT_FILE_NAME = 'picked-file';

/** The app's own entries in the cache directory, and those in which Expo modules write photos. */
const TEMPORARY_ENTRY_NAMES = [
  INPUT_FILE_NAME,
  OUTPUT_DIRECTORY,
  'Camera',
  'ImagePicker',
  'ImageManipulator',
];

/** On iOS, expo-image-picker can write "<UUID>.<extension>" to the root of the cache directory. */
const PICKER_FILE_PATTERN = /^[\dA-F-]{36}\.\w+$/i;

/** Deletes a file that the camera, a picker or the image manipulator produced. */
export function deleteTemporaryFile(uri: string): void {
  const file = new File(uri);
  // A URI outside the cache directory is the user's original in the gallery.
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export async function clearTemporaryFiles(): Promise<void> {
  Paths.cache
    .list()
    .filter(({ name }) => TEMPORARY_ENTRY_NAMES.includes(name) || PICKER_FILE_PATTERN.test(name))
    .forEach((entry) => entry.delete());
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
