import { File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { hasErrorCode } from '@/lib/error-code';

import { type InputFile, OUTPUT_DIRECTORY, type OutputFile, READ_CHUNK_BYTES } from './file-types';
import { deleteTemporaryFile, INPUT_FILE_NAME } from './temporary-files';

/** In points. They default to 0 on iOS; Android takes them from the document's `@page` rule. */
const IOS_PAGE_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export async function createOutputFile(fileName: string, mimeType: string): Promise<OutputFile> {
  const file = new File(Paths.cache, OUTPUT_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();

  return {
    async write(text) {
      handle.writeBytes(encoder.encode(text));
    },
    async share() {
      handle.close();
      await shareAsync(file.uri, { mimeType });
    },
    async discard() {
      handle.close();
      file.delete();
    },
  };
}

/** Transfers `pickedFile` to `cachedFile` and opens it for reading. */
async function openCachedCopy(pickedFile: File, cachedFile: File): Promise<FileHandle> {
  if (Platform.OS === 'ios') {
    // The picker has copied the file to a directory that clearTemporaryFiles() cannot reach.
    await pickedFile.move(cachedFile, { overwrite: true });
  } else {
    // A FileHandle on a content URI does not retain its ParcelFileDescriptor, so the garbage
    // collector can close the descriptor during a long read.
    await pickedFile.copy(cachedFile, { overwrite: true });
  }
  return cachedFile.open(FileMode.ReadOnly);
}

/** Resolves with null when the user cancels. */
export async function pickInputFile(): Promise<InputFile | null> {
  // Messengers and cloud drives relabel JSON files, so the picker has no MIME type filter.
  const { result: pickedFile } = await File.pickFileAsync();
  if (!pickedFile) return null;

  const cachedFile = new File(Paths.cache, INPUT_FILE_NAME);
  let handle: FileHandle | undefined;
  return {
    byteCount: pickedFile.size,
    async readChunk() {
      // The first read makes the copy, so that it runs behind the caller's progress dialog.
      handle ??= await openCachedCopy(pickedFile, cachedFile);
      // readBytes is synchronous. The timeout lets progress render and a tap on Cancel arrive.
      await new Promise((resolve) => setTimeout(resolve, 0));
      return handle.readBytes(READ_CHUNK_BYTES);
    },
    close() {
      handle?.close();
      deleteTemporaryFile(cachedFile.uri);
    },
  };
}

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: IOS_PAGE_MARGINS });
  } catch (error) {
    // iOS rejects with this code when the user closes the print dialog.
    if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}
