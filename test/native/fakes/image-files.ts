import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import type { Action } from 'expo-image-manipulator';

/** The content of a fake JPEG: its size, and the manipulator actions that produced it. */
export interface FakeImage {
  width: number;
  height: number;
  actions?: Action[];
}

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function encodeImage(image: FakeImage): Buffer {
  return Buffer.concat([JPEG_SIGNATURE, Buffer.from(JSON.stringify(image))]);
}

export function readImage(uri: string): FakeImage {
  const bytes = Buffer.from(new File(uri).bytesSync());
  return JSON.parse(bytes.subarray(JPEG_SIGNATURE.length).toString());
}

/** Writes `image` under a random name to `directoryName` in the cache, as Expo's modules do. */
export function writeCachedImage(directoryName: string, image: FakeImage) {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(encodeImage(image));
  return { uri: file.uri, width: image.width, height: image.height };
}
