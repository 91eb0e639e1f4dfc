// Helpers for the origin private file system. Every `path` is "<directory>/<file name>".

async function openDirectory(directoryName: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directoryName, { create: true });
}

async function resolvePath(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const [directoryName = '', fileName = ''] = path.split('/');
  return [await openDirectory(directoryName), fileName];
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Resolves with null for a missing file, and for the empty file that an aborted write leaves. */
export async function readFile(path: string): Promise<File | null> {
  const [directory, fileName] = await resolvePath(path);
  const file = await directory
    .getFileHandle(fileName)
    .then((handle) => handle.getFile())
    .catch(ignoreNotFound);
  return file && file.size > 0 ? file : null;
}

export async function openWritable(path: string): Promise<FileSystemWritableFileStream> {
  const [directory, fileName] = await resolvePath(path);
  const handle = await directory.getFileHandle(fileName, { create: true });
  return handle.createWritable();
}

export async function writeFile(path: string, data: FileSystemWriteChunkType): Promise<void> {
  const writable = await openWritable(path);
  await writable.write(data);
  await writable.close();
}

export async function removeFile(path: string): Promise<void> {
  const [directory, fileName] = await resolvePath(path);
  await directory.removeEntry(fileName).catch(ignoreNotFound);
}

export async function listFiles(directoryName: string): Promise<string[]> {
  const directory = await openDirectory(directoryName);
  return Array.fromAsync(directory.keys());
}
