import type { UnfinishedComic } from '@spinetick/core';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { confirmDeleteComics } from '@/components/comic/confirm-delete-comics';
import { CoverImage } from '@/components/comic/cover-image';
import type { ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { prioritizeScan } from '@/data/scans/scan-queue';
import { useScanState } from '@/hooks/use-scan-state';
import { announceText } from '@/lib/announce';
import { navigateBack, navigateToTab } from '@/lib/navigation';

import { getScanAction } from './scan-action';
import { ScanStateOverlay } from './scan-state-overlay';
import { SCAN_STATE_WORDING } from './scan-wording';

const LIBRARY_ACTION: ButtonProps = {
  label: 'Go to Library',
  tone: 'neutral',
  onPress: () => navigateToTab('/'),
};

/** A scan without a result: in progress, waiting or failed. */
export function AnalyzingScreen({ comic }: { comic: UnfinishedComic }): ReactNode {
  const state = useScanState(comic.status);
  const { title, message } = SCAN_STATE_WORDING[state];
  const scanAction = state === 'queued' ? null : getScanAction(comic.id, state);

  const { width, height } = useWindowDimensions();
  const photoWidth = Math.min(width * 0.56, height * 0.24);

  useEffect(() => prioritizeScan(comic.id), [comic.id]);
  useEffect(() => announceText(title), [title]);

  return (
    <Screen title="Analyzing">
      <Header title="New scan">
        <IconButton
          label="Delete"
          icon={Trash}
          onPress={() => confirmDeleteComics([comic.id], navigateBack)}
        />
      </Header>
      <ScreenBody>
        <EmptyState
          illustration={
            <View style={{ width: photoWidth }}>
              <CoverImage photoPath={comic.photoPath} size="full" label="Your photo">
                <ScanStateOverlay state={state} />
              </CoverImage>
            </View>
          }
          title={title}
          message={comic.errorMessage ? `${comic.errorMessage} ${message}` : message}
          actions={scanAction ? [scanAction, LIBRARY_ACTION] : [LIBRARY_ACTION]}
        />
      </ScreenBody>
    </Screen>
  );
}
