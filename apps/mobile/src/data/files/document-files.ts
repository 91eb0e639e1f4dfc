import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

// Every `path` in this module is "<directory>/<file name>", relative to the document directory.

function prepareFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

export async function copyToDocument(sourceUri: string, path: string): Promise<void> {
  await new File(sourceUri).copy(prepareFile(path), { overwrite: true });
}

export async function writeDocumentBase64(path: string, base64: string): Promise<void> {
  prepareFile(path).write(base64, { encoding: 'base64' });
}

/** Resolves with null when the file does not exist. */
export async function readDocumentBase64(path: string): Promise<string | null> {
  const file = new File(Paths.document, path);
  return file.exists ? file.base64() : null;
}

/** Resolves with null when the file does not exist. Pass the URI to `releaseDocumentUri` after use. */
export async function acquireDocumentUri(path: string): Promise<string | null> {
  const file = new File(Paths.document, path);
  return file.exists ? file.uri : null;
}

/** A file URI holds no resource; the web's object URL does. */
export function releaseDocumentUri(_uri: string): void {}

export async function deleteDocument(path: string): Promise<void> {
  const file = new File(Paths.document, path);
  if (file.exists) file.delete();
}

/** Resolves with the names of the files in `directoryName`. */
export async function listDocuments(directoryName: string): Promise<string[]> {
  const directory = new Directory(Paths.document, directoryName);
  // Directory.list() is synchronous and creates a native object per file, which would block the
  // JavaScript thread on a large library.
  return directory.exists ? readDirectoryAsync(directory.uri) : [];
}
