import type { CameraPermissionResponse, ImagePickerResult } from 'expo-image-picker';

import { writeCachedImage } from './image-files';

let isCameraGranted = true;

export function setCameraPermission(isGranted: boolean): void {
  isCameraGranted = isGranted;
}

export async function getCameraPermissionsAsync(): Promise<Partial<CameraPermissionResponse>> {
  return { granted: isCameraGranted };
}

export const requestCameraPermissionsAsync = jest.fn(getCameraPermissionsAsync);

/** Picks one photo of 48 megapixels. */
export async function launchImageLibraryAsync(): Promise<ImagePickerResult> {
  const asset = writeCachedImage('ImagePicker', { width: 6000, height: 8000 });
  return { canceled: false, assets: [asset] };
}
