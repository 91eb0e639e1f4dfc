import { File, FileMode, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { type InputFile, OUTPUT_DIRECTORY, type OutputFile, READ_CHUNK_BYTES } from './file-types';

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

/** Resolves with null when the user cancels. */
export async function pickInputFile(): Promise<InputFile | null> {
  // Messengers and cloud drives relabel JSON files, so the picker has no MIME type filter.
  const { result: file } = await File.pickFileAsync();
  if (!file) return null;

  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async readChunk() {
      // readBytes is synchronous. The timeout lets progress render and a tap on Cancel arrive.
      await new Promise((resolve) => setTimeout(resolve, 0));
      return handle.readBytes(READ_CHUNK_BYTES);
    },
    close: () => handle.close(),
  };
}

export async function printHtml(html: string): Promise<void> {
  await printAsync({ html });
}
