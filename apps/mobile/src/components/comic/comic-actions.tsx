import { useValue } from '@legendapp/state/react';
import { buildListingsUrl, buildSoldUrl } from '@spinetick/core';
import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { presentMembershipSheet } from '@/components/collections/membership-sheet';
import { Button } from '@/components/ui/button';
import { CaptionedButton } from '@/components/ui/captioned-button';
import { Row } from '@/components/ui/flex';
import { settings$ } from '@/data/stores/settings';
import { navigateBack } from '@/lib/navigation';

import { confirmDeleteComics } from './confirm-delete-comics';
import type { ComicProps } from './done-comic-loader';

async function openMarketplace(url: string): Promise<void> {
  await openBrowserAsync(url, {
    windowFeatures: { noopener: true, noreferrer: true, width: 1100, height: 800 },
  });
}

export function ComicActions({ comic }: ComicProps): ReactNode {
  const currency = useValue(settings$.currency);
  const { id } = comic;
  const actions = [
    { label: 'Add to collections', icon: FolderPlus, onPress: () => presentMembershipSheet([id]) },
    {
      label: 'Ask the expert',
      icon: MessageCircle,
      onPress: () => router.push(`/comic/${id}/chat`),
    },
    { label: 'Edit fields', icon: Pencil, onPress: () => router.push(`/comic/${id}/edit`) },
    { label: 'Delete', icon: Trash, onPress: () => confirmDeleteComics([id], navigateBack) },
  ];

  return (
    <>
      <Row wrap gap="sm">
        <Button
          label="Check marketplace"
          icon={Store}
          onPress={() => openMarketplace(buildListingsUrl(comic, currency))}
          style={styles.marketplace}
        />
        <Button
          grow
          label="Sold"
          tone="neutral"
          onPress={() => openMarketplace(buildSoldUrl(comic, currency))}
        />
      </Row>
      <Row align="flex-start">
        {actions.map((action) => (
          <CaptionedButton key={action.label} style={styles.action} {...action} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  marketplace: { flexGrow: 5 },
  action: { flex: 1 },
});
