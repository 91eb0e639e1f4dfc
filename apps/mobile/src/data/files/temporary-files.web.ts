import { OUTPUT_DIRECTORY } from './file-types';
import { listFiles, removeFile } from './opfs';

export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function clearTemporaryFiles(): Promise<void> {
  for (const fileName of await listFiles(OUTPUT_DIRECTORY)) {
    await removeFile(`${OUTPUT_DIRECTORY}/${fileName}`);
  }
}
