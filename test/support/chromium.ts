import { execFileSync } from 'node:child_process';

import sharp from 'sharp';

import { CAMERA_FEED_PATH, getCoverPath } from './paths';

/** The sample cover that Chromium's fake camera shows. */
export const CAMERA_COVER_ID = 'atomic-heron-1';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`,
  ],
};

/** Writes the fake camera's only frame, 1,200 × 1,600 px: a cover on a table. */
export async function writeCameraFeed(): Promise<void> {
  await sharp(getCoverPath(CAMERA_COVER_ID))
    .resize(864, 1296)
    .extend({ top: 152, bottom: 152, left: 168, right: 168, background: '#6b5a48' })
    .jpeg()
    .toFile(CAMERA_FEED_PATH);
}
