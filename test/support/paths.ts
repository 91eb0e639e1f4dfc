import { fileURLToPath } from 'node:url';

export function resolveProjectPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

export function getCoverPath(coverId: string): string {
  return resolveProjectPath(`dev/covers/images/${coverId}.jpg`);
}

export const BUILD_DIRECTORIES = {
  production: resolveProjectPath('test/output/production-build'),
  dev: resolveProjectPath('test/output/dev-build'),
};

export const CAMERA_FEED_PATH = resolveProjectPath('test/output/camera-feed.mjpeg');
