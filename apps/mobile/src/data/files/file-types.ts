/** A temporary file that is written in chunks and then handed to the user. */
export interface OutputFile {
  write(text: string): Promise<void>;
  /** Closes the file and opens the share sheet, or starts a download on the web. */
  share(): Promise<void>;
  /** Closes and deletes the file. */
  discard(): Promise<void>;
}

/** A file that the user picked, read in chunks. */
export interface InputFile {
  byteCount: number;
  /** Resolves with the next chunk, which is empty at the end of the file. */
  readChunk(): Promise<Uint8Array>;
  close(): void;
}

export const READ_CHUNK_BYTES = 1024 * 1024;

/** Holds output files. It is cleared at launch, because a share target reads its file later. */
export const OUTPUT_DIRECTORY = 'outputs';
