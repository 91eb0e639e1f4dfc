import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from '@/lib/camera-permission';

async function ensurePermission(): Promise<boolean> {
  const { granted } = await getCameraPermissionsAsync();
  return granted || (await requestCameraPermissionsAsync()).granted;
}

/** Asks for the camera on mount. Returns whether it is granted, or undefined until that is known. */
export function useCameraPermission(): boolean | undefined {
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    void ensurePermission().then(setIsGranted);

    // The user may return from the system settings with a different answer.
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active') setIsGranted((await getCameraPermissionsAsync()).granted);
    });
    return () => subscription.remove();
  }, []);

  return isGranted;
}
