import type { Collection } from '@spinetick/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPaywall } from '@/components/paywall/open-paywall';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/flex';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { SPACE } from '@/constants/theme';
import type { SourcePhoto } from '@/data/photos/photo-draft';
import { captureWithSystemCamera, pickGalleryPhotos } from '@/data/photos/photo-sources';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import type { CapturedPhoto, LotShots } from '@/hooks/use-lot-shots';
import { useScansLeft } from '@/hooks/use-scan-state';

import { CameraUnavailable } from './camera-unavailable';
import { CaptureLayout } from './capture-layout';
import { presentLotPicker } from './lot-picker';
import { RejectedScansNotice } from './rejected-scans-notice';
import { ScanStatus } from './scan-status';
import { ShutterButton } from './shutter-button';
import { UndoShotButton } from './undo-shot-button';
import { Viewfinder, type ViewfinderHandle } from './viewfinder';

interface CameraStepProps {
  /** The collection that a lot is scanned into, or null in single mode. */
  collection: Collection | null;
  lot: LotShots;
  onChangeCollection: (collectionId: string | undefined) => void;
  onPhotos: (photos: CapturedPhoto[]) => void;
}

export function CameraStep({
  collection,
  lot,
  onChangeCollection,
  onPhotos,
}: CameraStepProps): ReactNode {
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const isPermitted = useCameraPermission();
  const hasScansLeft = useScansLeft() !== 0;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const hasCamera = isPermitted === true && !hasFailed;

  async function takePhoto(): Promise<void> {
    if (!hasScansLeft) return openPaywall();
    if (viewfinderRef.current) onPhotos([await viewfinderRef.current.takePhoto()]);
  }

  async function pickPhotos(openPicker: () => Promise<SourcePhoto[]>): Promise<void> {
    if (!hasScansLeft) return openPaywall();
    onPhotos((await openPicker()).map((source) => ({ source })));
  }

  const pickFromGallery = (): Promise<void> => pickPhotos(pickGalleryPhotos);
  const pickCollection = (): Promise<void> => presentLotPicker(collection?.id, onChangeCollection);

  const controls = (
    <>
      <Row role="radiogroup" aria-label="Scan mode" gap="sm" justify="center">
        <Chip
          role="radio"
          label="Single"
          isChecked={!collection}
          onPress={() => onChangeCollection(undefined)}
        />
        <Chip role="radio" label="Lot" isChecked={collection !== null} onPress={pickCollection} />
      </Row>
      {isPermitted !== false && !hasFailed && (
        <Row>
          <Row fill justify="center">
            <IconButton
              label="Pick from gallery"
              icon={Images}
              tone="neutral"
              onPress={pickFromGallery}
            />
          </Row>
          <ShutterButton isCameraReady={isReady} onCapture={takePhoto} />
          <Row fill justify="center">
            {collection && <UndoShotButton lot={lot} />}
          </Row>
        </Row>
      )}
    </>
  );

  return (
    <>
      <Header
        exitLabel="Close"
        title={
          collection ? (
            <Button
              label={`Into: ${collection.name}`}
              icon={ChevronDown}
              tone="neutral"
              size="small"
              onPress={pickCollection}
            />
          ) : (
            'Scan'
          )
        }
      >
        {hasCamera && (
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            label="Torch"
            icon={Flashlight}
            tone={isTorchOn ? 'highlight' : undefined}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Header>
      <CaptureLayout controls={controls}>
        <ScanStatus collectionId={collection?.id} />
        {hasCamera && (
          <Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={() => setHasFailed(true)}
          />
        )}
        {(isPermitted === false || hasFailed) && (
          <CameraUnavailable
            reason={isPermitted ? 'failed' : 'denied'}
            onPickFromGallery={pickFromGallery}
            onUseSystemCamera={() => pickPhotos(captureWithSystemCamera)}
          />
        )}
        {collection && (
          <View style={styles.notice}>
            <RejectedScansNotice />
          </View>
        )}
      </CaptureLayout>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, bottom: SPACE.sm },
});
