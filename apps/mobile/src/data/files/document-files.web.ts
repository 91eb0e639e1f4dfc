import { readFile, writeFile } from './opfs';

export { listFiles as listDocuments, removeFile as deleteDocument } from './opfs';

export async function copyToDocument(sourceUri: string, path: string): Promise<void> {
  const response = await fetch(sourceUri);
  await writeFile(path, await response.blob());
}

export async function writeDocumentBase64(path: string, base64: string): Promise<void> {
  await writeFile(path, Uint8Array.fromBase64(base64));
}

export async function readDocumentBase64(path: string): Promise<string | null> {
  const file = await readFile(path);
  return file && new Uint8Array(await file.arrayBuffer()).toBase64();
}

export async function acquireDocumentUri(path: string): Promise<string | null> {
  const file = await readFile(path);
  return file && URL.createObjectURL(file);
}

export function releaseDocumentUri(uri: string): void {
  URL.revokeObjectURL(uri);
}
