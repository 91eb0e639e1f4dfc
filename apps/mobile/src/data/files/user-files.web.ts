import { getDocumentAsync } from 'expo-document-picker';

import { type InputFile, OUTPUT_DIRECTORY, type OutputFile, READ_CHUNK_BYTES } from './file-types';
import { openWritable, readFile, removeFile } from './opfs';

/** The browser derives the MIME type from the extension of `fileName`. */
export async function createOutputFile(fileName: string, _mimeType: string): Promise<OutputFile> {
  const path = `${OUTPUT_DIRECTORY}/${fileName}`;
  const writable = await openWritable(path);

  return {
    write: (text) => writable.write(text),
    async share() {
      await writable.close();
      const file = await readFile(path);
      if (!file) throw new Error(`Output file ${path} is missing after close().`);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(file);
      link.download = fileName;
      link.click();
    },
    async discard() {
      await writable.abort();
      await removeFile(path);
    },
  };
}

export async function pickInputFile(): Promise<InputFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;

  let byteOffset = 0;
  return {
    byteCount: file.size,
    async readChunk() {
      const chunk = file.slice(byteOffset, byteOffset + READ_CHUNK_BYTES);
      byteOffset += chunk.size;
      return new Uint8Array(await chunk.arrayBuffer());
    },
    close: () => undefined,
  };
}

export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = 'Printable inventory';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
