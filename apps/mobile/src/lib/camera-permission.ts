export { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
