/**
 * Renders artwork/<id>.svg to images/<id>.jpg with the `chromium` on PATH or CHROMIUM_PATH.
 * Usage: npx tsx dev/covers/render-covers.ts [id ...]. Without arguments it renders every cover.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Browser, chromium } from '@playwright/test';
import sharp from 'sharp';

import readings from './readings.json';

const ARTWORK_DIRECTORY = path.join(import.meta.dirname, 'artwork');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'images');
const COVER_SIZE = { width: 800, height: 1200 };
const SUPERSAMPLING_FACTOR = 2;
const JPEG_QUALITY = 74;

function findChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

function readArtwork(relativePath: string): string {
  return readFileSync(path.join(ARTWORK_DIRECTORY, relativePath), 'utf8');
}

async function renderCover(browser: Browser, id: string): Promise<void> {
  const page = await browser.newPage({
    viewport: COVER_SIZE,
    deviceScaleFactor: SUPERSAMPLING_FACTOR,
  });
  // A file: base URL lets the page load the stylesheet and its fonts.
  await page.goto(pathToFileURL(ARTWORK_DIRECTORY + path.sep).href);
  await page.setContent(`<!doctype html>
    <link rel="stylesheet" href="shared/styles.css">
    ${readArtwork(`${id}.svg`)}
    ${readArtwork('shared/print-effects.svg')}
    ${readArtwork('shared/symbols.svg')}
    ${readArtwork('shared/defects.svg')}`);
  await page.evaluate('document.fonts.ready');
  await sharp(await page.screenshot())
    .resize(COVER_SIZE)
    .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${id}.jpg`));
  await page.close();
}

const requestedIds = process.argv.slice(2);
const coverIds = requestedIds.length > 0 ? requestedIds : readings.map(({ id }) => id);

const browser = await chromium.launch({
  executablePath: findChromiumPath(),
  // Software rasterization keeps the output independent of the graphics driver.
  args: ['--disable-gpu'],
});
try {
  for (const id of coverIds) {
    await renderCover(browser, id);
  }
} finally {
  await browser.close();
}
