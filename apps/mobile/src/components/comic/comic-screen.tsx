import {
  type DoneComic,
  formatComicName,
  formatGrade,
  formatValueRange,
  getValueRange,
} from '@spinetick/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';

import { AnalyzingScreen } from '@/components/scan/analyzing-screen';
import { NoCoverScreen } from '@/components/scan/no-cover-screen';
import { NotFoundScreen } from '@/components/shell/problem-screens';
import { Screen } from '@/components/ui/screen';
import { queryScanOutcome } from '@/data/scans/rejected-scans';
import { useLiveQuery } from '@/hooks/use-live-query';
import { announceText } from '@/lib/announce';
import { playLightHaptic } from '@/lib/haptics';

import { ResultScreen } from './result-screen';

function announceResult(comic: DoneComic): void {
  const value = formatValueRange(getValueRange(comic), comic.currency);
  announceText(`${formatComicName(comic)}, grade ${formatGrade(comic.grade)}, ${value}`);
  void playLightHaptic();
}

/** One route follows a scan from Analyzing to its result. */
export function ComicScreen(): ReactNode {
  const outcome = useLiveQuery(queryScanOutcome(useLocalSearchParams<{ id: string }>().id));
  const isAwaitingResultRef = useRef(false);

  useEffect(() => {
    if (outcome?.status === 'done' && isAwaitingResultRef.current) announceResult(outcome);
    isAwaitingResultRef.current = Boolean(outcome) && outcome?.status !== 'done';
  }, [outcome]);

  if (outcome === undefined) return <Screen title="Comic" />;
  if (outcome === null) return <NotFoundScreen subject="Comic" />;
  if (outcome.status === 'rejected') return <NoCoverScreen scan={outcome} />;
  if (outcome.status === 'done') return <ResultScreen comic={outcome} />;
  return <AnalyzingScreen comic={outcome} />;
}
