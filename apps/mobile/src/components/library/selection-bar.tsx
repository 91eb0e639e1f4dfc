import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { presentMembershipSheet } from '@/components/collections/membership-sheet';
import { confirmDeleteComics } from '@/components/comic/confirm-delete-comics';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { Header } from '@/components/ui/header';
import { SPACE } from '@/constants/theme';
import type { ComicFilter } from '@/data/library/comic-filter';
import { useAndroidBack } from '@/hooks/use-android-back';
import type { Selection } from '@/hooks/use-selection';

import { SelectAllButton } from './select-all-button';

interface SelectionBarProps {
  filter: ComicFilter;
  selection: Selection;
  onExit: () => void;
}

export function SelectionBar({ filter, selection, onExit }: SelectionBarProps): ReactNode {
  useAndroidBack(onExit);
  const comicIds = [...selection.selectedIds];
  const buttonProps = { grow: true, size: 'small', disabled: comicIds.length === 0 } as const;

  return (
    <>
      <Header title={`${comicIds.length} selected`} exitLabel="Close" onExit={onExit}>
        <SelectAllButton filter={filter} selection={selection} />
      </Header>
      <Row wrap gap="sm" style={styles.actions}>
        <Button
          label="Add to collections"
          icon={FolderPlus}
          onPress={() => presentMembershipSheet(comicIds)}
          {...buttonProps}
        />
        <Button
          label="Delete"
          icon={Trash}
          tone="destructive"
          onPress={() => confirmDeleteComics(comicIds, onExit)}
          {...buttonProps}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
