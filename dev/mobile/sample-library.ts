import { completeComic, createPendingComic, type DoneComic } from '@spinetick/core';
import { appraiseReading } from '@spinetick/server/appraisal/appraise-reading';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator } from 'expo-image-manipulator';

import { createCollection, listCollections } from '@/data/collections/collection-repository';
import { addToCollection } from '@/data/collections/memberships';
import { upsertComics } from '@/data/comics/comic-repository';
import { writeDatabase } from '@/data/database/database';
import { copyToDocument } from '@/data/files/document-files';
import { createPhotoDraft } from '@/data/photos/photo-draft';
import { withPhotoBatch } from '@/data/photos/photo-store';
import { enqueueScan } from '@/data/scans/scan-intake';
import { openComic } from '@/lib/navigation';

import { SAMPLE_COVERS } from '../covers/sample-covers';

const coverImages = require.context('../covers/images', false, /\.jpg$/);

const SAMPLE_COLLECTIONS: Record<string, (comic: DoneComic) => boolean> = {
  'Silver Age': (comic) => comic.era === 'silver',
  'Attic box': (comic) => comic.era === 'golden' || comic.era === 'bronze',
  'To send for grading': (comic) => comic.grade >= 9 && !comic.details?.slab,
};

async function getCoverUri(coverId: string): Promise<string> {
  const asset = await Asset.fromModule(coverImages(`./${coverId}.jpg`)).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Scans a sample cover as if it had just been photographed. */
export async function scanSampleCover(coverId: string): Promise<void> {
  // The scan deletes its source file, so it gets a copy of the bundled image.
  const image = await ImageManipulator.manipulate(await getCoverUri(coverId)).renderAsync();
  const comicId = await enqueueScan(createPhotoDraft(await image.saveAsync()));
  if (comicId) openComic(comicId);
}

function insertSampleComics(): Promise<DoneComic[]> {
  return withPhotoBatch(async (getPhotoPath) => {
    const comics: DoneComic[] = [];
    for (const cover of SAMPLE_COVERS) {
      const { response } = appraiseReading({ reading: cover.reading, barcode: null });
      if ('notComic' in response) continue;

      const id = randomUUID();
      const createdAt = new Date().toISOString();
      const comic = createPendingComic({ id, createdAt, photoPath: getPhotoPath(id) });
      await copyToDocument(await getCoverUri(cover.id), comic.photoPath);
      comics.push(completeComic(comic, response, createdAt));
    }
    await writeDatabase(['comics'], (sql) => upsertComics(sql, comics));
    return comics;
  });
}

/** Adds every sample cover as a finished comic, in three collections. It counts no scan. */
export async function loadSampleLibrary(): Promise<void> {
  const comics = await insertSampleComics();
  const collections = await listCollections();

  for (const [name, isMember] of Object.entries(SAMPLE_COLLECTIONS)) {
    const existingId = collections.find((collection) => collection.name === name)?.id;
    const memberIds = comics.filter(isMember).map((comic) => comic.id);
    await addToCollection(existingId ?? (await createCollection(name)), memberIds);
  }
}
