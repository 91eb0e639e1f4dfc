import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { presentMessage } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenBody } from '@/components/ui/screen';

interface CameraUnavailableProps {
  reason: 'denied' | 'failed';
  onPickFromGallery: () => Promise<void>;
  onUseSystemCamera: () => Promise<void>;
}

async function openCameraSettings(): Promise<void> {
  if (Platform.OS !== 'web') return Linking.openSettings();
  presentMessage(
    'Allow the camera',
    'Select the icon at the left of your browser’s address bar, set Camera to Allow, then reload this page.',
  );
}

export function CameraUnavailable({
  reason,
  onPickFromGallery,
  onUseSystemCamera,
}: CameraUnavailableProps): ReactNode {
  const galleryAction = { label: 'Pick from gallery', icon: Images, onPress: onPickFromGallery };
  return (
    <ScreenBody>
      {reason === 'denied' ? (
        <EmptyState
          icon={CameraOff}
          title="Camera access is off"
          message="Spinetick needs the camera to photograph a cover. Allow it in settings, or pick a photo you already have."
          actions={[{ label: 'Open settings', onPress: openCameraSettings }, galleryAction]}
        />
      ) : (
        <EmptyState
          icon={CameraOff}
          title="The camera didn’t start"
          message="Another app may be using it. Try your device’s camera app, or pick a photo you already have."
          actions={[{ label: 'Use camera app', onPress: onUseSystemCamera }, galleryAction]}
        />
      )}
    </ScreenBody>
  );
}
