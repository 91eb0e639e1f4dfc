import type { Rotation } from '@spinetick/core';
import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { CaptionedButton } from '@/components/ui/captioned-button';
import { Row } from '@/components/ui/flex';
import { Header } from '@/components/ui/header';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import type { PhotoDraft } from '@/data/photos/photo-draft';
import { enqueueScan } from '@/data/scans/scan-intake';
import { useAndroidBack } from '@/hooks/use-android-back';
import { FULL_CROP, moveCropCorner, rotateCrop, trimCrop } from '@/lib/crop';

import { CaptureLayout } from './capture-layout';
import { CropEditor } from './crop-editor';

const NEXT_ROTATION: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

interface CropStepProps {
  initialDraft: PhotoDraft;
  onRetake: () => void;
}

export function CropStep({ initialDraft, onRetake }: CropStepProps): ReactNode {
  const [rotation, setRotation] = useState(initialDraft.rotation);
  const [crop, setCrop] = useState(initialDraft.crop);
  const draft = { ...initialDraft, rotation, crop };
  useAndroidBack(onRetake);

  function rotatePhoto(): void {
    setRotation(NEXT_ROTATION[rotation]);
    setCrop(rotateCrop);
  }

  async function submitPhoto(): Promise<void> {
    const comicId = await enqueueScan(draft);
    if (comicId) router.replace(`/comic/${comicId}`);
  }

  const controls = (
    <>
      <Row align="flex-start" style={styles.tools}>
        <CaptionedButton label="Rotate" icon={RotateCw} onPress={rotatePhoto} style={styles.tool} />
        <CaptionedButton
          label="Trim edges"
          icon={Minimize}
          onPress={() => setCrop(trimCrop)}
          style={styles.tool}
        />
        <CaptionedButton
          label="Whole photo"
          icon={Maximize}
          onPress={() => setCrop(FULL_CROP)}
          style={styles.tool}
        />
      </Row>
      <Row wrap gap="sm">
        <Button grow label="Retake" tone="neutral" onPress={onRetake} />
        <Button grow label="Use photo" onPress={submitPhoto} />
      </Row>
    </>
  );

  return (
    <>
      <Header title="Check the photo" onExit={onRetake} />
      <CaptureLayout controls={controls}>
        <Text variant="caption" color="muted" align="center">
          Drag the corners. Keep every edge of the comic in.
        </Text>
        <CropEditor
          draft={draft}
          onMoveCorner={(corner, deltaX, deltaY) =>
            setCrop((current) => moveCropCorner(current, corner, deltaX, deltaY))
          }
        />
      </CaptureLayout>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { marginBottom: SPACE.sm },
  tool: { flex: 1 },
});
