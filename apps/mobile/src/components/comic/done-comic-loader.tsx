import type { DoneComic } from '@spinetick/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/problem-screens';
import { Screen } from '@/components/ui/screen';
import { queryComic } from '@/data/comics/comic-repository';
import { useLiveQuery } from '@/hooks/use-live-query';

export interface ComicProps {
  comic: DoneComic;
}

/** Renders `screen` with the done comic that the route's `id` names. */
export function DoneComicLoader({
  screen: Content,
}: {
  screen: ComponentType<ComicProps>;
}): ReactNode {
  const comic = useLiveQuery(queryComic(useLocalSearchParams<{ id: string }>().id));
  if (comic === undefined) return <Screen title="Comic" />;
  if (comic === null) return <NotFoundScreen subject="Comic" />;
  if (comic.status !== 'done') return <Redirect href={`/comic/${comic.id}`} />;
  return <Content comic={comic} />;
}
