import { getUserMessage } from '@spinetick/core';
import { useState } from 'react';

import { deleteComics } from '@/data/comics/comic-repository';
import { createPhotoDraft, type SourcePhoto } from '@/data/photos/photo-draft';
import { dismissRejectedScans } from '@/data/scans/rejected-scans';
import { enqueueScan, type ScanOptions } from '@/data/scans/scan-intake';
import type { Crop } from '@/lib/crop';
import { postToast } from '@/lib/toast';

export interface CapturedPhoto {
  source: SourcePhoto;
  /** Undefined for a photo that was taken without the guide frame. */
  crop?: Crop;
}

/** Resolves with the id of the shot's comic once it is stored, or with null if it could not be. */
export type Shot = Promise<string | null>;

export interface LotShots {
  shots: Shot[];
  /** Queues the photos without a crop step, and returns before they are stored. */
  addShots: (photos: CapturedPhoto[]) => void;
  undoLastShot: () => Promise<void>;
  /** Starts the numbering again. The comics of earlier shots stay. */
  clearShots: () => void;
}

async function saveShot({ source, crop }: CapturedPhoto, options: ScanOptions): Shot {
  try {
    return await enqueueScan(createPhotoDraft(source, crop), options);
  } catch (error) {
    postToast(`Shot ${options.shotNumber} was skipped. ${getUserMessage(error, '')}`);
    return null;
  }
}

export function useLotShots(collectionId: string | undefined): LotShots {
  const [shots, setShots] = useState<Shot[]>([]);

  function addShots(photos: CapturedPhoto[]): void {
    const newShots = photos.map((photo, index) =>
      saveShot(photo, { collectionId, shotNumber: shots.length + index + 1 }),
    );
    setShots([...shots, ...newShots]);
  }

  async function undoLastShot(): Promise<void> {
    setShots(shots.slice(0, -1));
    const comicId = await shots.at(-1);
    if (comicId) await Promise.all([deleteComics([comicId]), dismissRejectedScans([comicId])]);
    postToast(`Shot ${shots.length} undone`);
  }

  return { shots, addShots, undoLastShot, clearShots: () => setShots([]) };
}
