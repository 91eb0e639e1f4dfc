import type { Collection } from '@spinetick/core';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/problem-screens';
import { Screen } from '@/components/ui/screen';
import { useCollection } from '@/hooks/use-collection';

export interface CollectionProps {
  collection: Collection;
}

/** Renders `screen` with the collection that the route's `id` names. */
export function CollectionLoader({
  screen: Content,
}: {
  screen: ComponentType<CollectionProps>;
}): ReactNode {
  const collection = useCollection(useLocalSearchParams<{ id: string }>().id);
  if (collection === undefined) return <Screen title="Collection" />;
  if (collection === null) return <NotFoundScreen subject="Collection" />;
  return <Content key={collection.id} collection={collection} />;
}
