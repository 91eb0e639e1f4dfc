import { UserFacingError } from '@spinetick/core';
import type { CameraView } from 'expo-camera';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { hasErrorCode } from '@/lib/error-code';

import { type SourcePhoto, UNREADABLE_PHOTO_MESSAGE } from './photo-draft';

const CAPTURE_RETRY_DELAY_MS = 50;
const MAX_CAPTURE_ATTEMPT_COUNT = 60;

/** Takes a photo. The camera can report that it is ready before its first frame has arrived. */
export async function capturePhoto(camera: CameraView, attemptCount = 1): Promise<SourcePhoto> {
  try {
    const { uri, width, height } = await camera.takePictureAsync({
      quality: 0.95,
      imageType: 'jpg',
    });
    return { uri, width, height };
  } catch (error) {
    if (
      !hasErrorCode(error, 'ERR_CAMERA_NOT_READY') ||
      attemptCount === MAX_CAPTURE_ATTEMPT_COUNT
    ) {
      throw new UserFacingError('The camera couldn’t take the photo. Try again.', { cause: error });
    }
    await new Promise((resolve) => setTimeout(resolve, CAPTURE_RETRY_DELAY_MS));
    return capturePhoto(camera, attemptCount + 1);
  }
}

async function readPickerResult(
  result: Promise<ImagePickerResult>,
  failureMessage: string,
): Promise<SourcePhoto[]> {
  try {
    const { assets } = await result;
    return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
  } catch (error) {
    throw new UserFacingError(failureMessage, { cause: error });
  }
}

/** Resolves with an empty list when the user cancels. */
export function pickGalleryPhotos(): Promise<SourcePhoto[]> {
  return readPickerResult(
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
    }),
    UNREADABLE_PHOTO_MESSAGE,
  );
}

/** Uses the system's camera app, for a device on which the viewfinder cannot start. */
export function captureWithSystemCamera(): Promise<SourcePhoto[]> {
  return readPickerResult(
    launchCameraAsync({ mediaTypes: 'images' }),
    'The camera app couldn’t start. Pick a photo from the gallery instead.',
  );
}
