import { format } from 'date-fns/format';

import type { OutputFile } from './file-types';
import { createOutputFile } from './user-files';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

/** Returns a name such as "spinetick-estate-lot-2027-01-08", safe on every file system. */
function buildFileStem(subject: string): string {
  const words = subject.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return ['spinetick', ...words, format(new Date(), 'yyyy-MM-dd')].join('-');
}

/** Lets `writeContent` fill a new file, then hands it to the user. A failure leaves no file. */
export async function shareFile(
  subject: string,
  extension: keyof typeof MIME_TYPES,
  writeContent: (write: OutputFile['write']) => Promise<void>,
): Promise<void> {
  const fileName = `${buildFileStem(subject)}.${extension}`;
  const file = await createOutputFile(fileName, MIME_TYPES[extension]);
  try {
    await writeContent(file.write);
  } catch (error) {
    await file.discard();
    throw error;
  }
  await file.share();
}
