import type { ErrorBoundaryProps } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import Compass from 'lucide-react-native/icons/compass';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { openLibrary, type StartupFailure } from '@/data/startup';
import { useColors } from '@/hooks/use-colors';
import { navigateToTab } from '@/lib/navigation';
import { closeOverlay } from '@/lib/overlay';

const STARTUP_FAILURES: Record<StartupFailure, EmptyStateProps> = {
  openElsewhere: {
    icon: AppWindow,
    title: 'Spinetick is open in another tab',
    message: 'Your library can be open in one tab at a time. Close the other tab, then retry.',
  },
  newerDatabase: {
    icon: Download,
    title: 'Update Spinetick',
    message:
      'Your library was saved by a newer version. It is untouched, and opens once you update.',
  },
  unreadableDatabase: {
    icon: Database,
    tone: 'caution',
    title: 'Your library won’t open',
    message:
      'Nothing was changed or deleted. Free up some storage, restart Spinetick and try again.',
  },
};

/** A message for a failure that leaves the app without a navigator. */
function FailureScreen(props: EmptyStateProps): ReactNode {
  return (
    <ScreenBody role="main" style={{ backgroundColor: useColors().page }}>
      <EmptyState {...props} />
    </ScreenBody>
  );
}

export function StartupFailureScreen({ failure }: { failure: StartupFailure }): ReactNode {
  return (
    <FailureScreen
      {...STARTUP_FAILURES[failure]}
      actions={[{ label: 'Retry', onPress: openLibrary }]}
    />
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function handleRetry(): Promise<void> {
    closeOverlay();
    return retry();
  }

  return (
    <FailureScreen
      icon={TriangleAlert}
      tone="caution"
      title="Something went wrong"
      message="This screen couldn’t be shown. Your library is safe."
      actions={[{ label: 'Retry', onPress: handleRetry }]}
    />
  );
}

export function NotFoundScreen({
  subject,
}: {
  subject: 'Page' | 'Comic' | 'Collection';
}): ReactNode {
  const title = `${subject} not found`;
  return (
    <Screen title={title}>
      <ScreenBody>
        <EmptyState
          icon={Compass}
          title={title}
          message={
            subject === 'Page'
              ? 'This link leads nowhere in Spinetick.'
              : 'It was deleted, or it is stored on another device.'
          }
          actions={[{ label: 'Go to Library', onPress: () => navigateToTab('/') }]}
        />
      </ScreenBody>
    </Screen>
  );
}
