import { useValue } from '@legendapp/state/react';
import {
  clearTypedValue,
  hasTypedValue,
  isIdentityUncertain,
  isValueOutdated,
} from '@spinetick/core';
import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { queryOtherCopyIds, updateDoneComic } from '@/data/comics/comic-repository';
import { reestimateComic } from '@/data/comics/reestimate-comic';
import { settings$ } from '@/data/stores/settings';
import { useLiveQuery } from '@/hooks/use-live-query';
import { openComic } from '@/lib/navigation';
import { postToast } from '@/lib/toast';

import type { ComicProps } from './done-comic-loader';

export function IdentityWarning({ comic }: ComicProps): ReactNode {
  if (!isIdentityUncertain(comic)) return null;
  return (
    <Notice
      icon={TriangleAlert}
      tone="caution"
      title="We’re not sure which comic this is"
      message="Please check the fields against your copy before you rely on the value."
      actions={[
        { label: 'Check the fields', onPress: () => router.push(`/comic/${comic.id}/edit`) },
      ]}
    />
  );
}

/** Says so when the value is out of date, typed by the user, or left out of totals. */
export function ValueNotice({ comic }: ComicProps): ReactNode {
  const displayCurrency = useValue(settings$.currency);

  async function requestNewEstimate(): Promise<void> {
    await reestimateComic(comic);
    postToast('Estimate updated');
  }

  if (isValueOutdated(comic)) {
    return (
      <Notice
        icon={RefreshCw}
        tone="caution"
        title="Value out of date"
        message="It was estimated before your correction. A new estimate is free, and keeps what you entered."
        actions={[{ label: 'Re-estimate', onPress: requestNewEstimate }]}
      />
    );
  }
  if (hasTypedValue(comic)) {
    const action = {
      label: 'Use the estimate instead',
      onPress: () => updateDoneComic(comic.id, clearTypedValue),
    };
    return (
      <Notice icon={Pencil} title="Your value stays, whatever else changes" actions={[action]} />
    );
  }
  if (comic.currency !== displayCurrency) {
    const action = { label: `Re-estimate in ${displayCurrency}`, onPress: requestNewEstimate };
    return (
      <Notice
        icon={Coins}
        title={`Valued in ${comic.currency}, so it is excluded from totals`}
        actions={[action]}
      />
    );
  }
  return null;
}

export function OtherCopiesNotice({ comic }: ComicProps): ReactNode {
  const copyIds = useLiveQuery(queryOtherCopyIds(comic.id)) ?? [];
  const [firstCopyId] = copyIds;
  if (firstCopyId === undefined) return null;

  return (
    <Notice
      icon={Copy}
      title={
        copyIds.length === 1
          ? 'You have another copy of this issue'
          : `You have ${copyIds.length} other copies of this issue`
      }
      actions={[{ label: 'View other copy', onPress: () => openComic(firstCopyId) }]}
    />
  );
}
