import { Camera } from 'expo-camera';

// On the web, expo-image-picker reports the permission as granted without asking the browser.
export const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = Camera;
