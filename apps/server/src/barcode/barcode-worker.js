// @ts-check
// This file is JavaScript because a worker thread does not inherit its parent's TypeScript loader.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer } });

/**
 * Returns every retail barcode in `image`, which is the content of an image file.
 *
 * @param {Uint8Array} image
 * @returns {Promise<import('./select-barcode').DecodedSymbol[]>}
 */
export async function decodeSymbols(image) {
  /** @type {import('zxing-wasm/reader').ReaderOptions} */
  const options = { formats: ['EAN13', 'UPCA'], tryInvert: false };
  // 'Read' loses an add-on that only a few scan lines decode, so each form gets its own run.
  const withAddOn = await readBarcodes(image, { ...options, eanAddOnSymbol: 'Require' });
  const withoutAddOn = await readBarcodes(image, { ...options, eanAddOnSymbol: 'Ignore' });
  return [...withAddOn, ...withoutAddOn].map(({ text, lineCount }) => ({ text, lineCount }));
}
