import { readFileSync } from 'node:fs';

import { analysisSchema, type DoneComic } from '@spinetick/core';
import { appraiseReading } from '@spinetick/server/appraisal/appraise-reading';

import { SAMPLE_COVERS } from '../../dev/covers/sample-covers';
import { buildComic, type LibraryContent } from './library-builder';
import { getCoverPath } from './paths';

export const SAMPLE_COMIC_IDS = SAMPLE_COVERS.map(({ id }) => id).filter((id) => id !== 'mug');

export function getSampleReading(coverId: string) {
  const cover = SAMPLE_COVERS.find(({ id }) => id === coverId);
  if (!cover) throw new Error(`No sample cover has the id "${coverId}".`);
  return cover.reading;
}

export function readCoverBase64(coverId: string): string {
  return readFileSync(getCoverPath(coverId), 'base64');
}

/** Returns the sample covers as appraised comics with their photos, in the order of `coverIds`. */
export function buildSampleLibrary(
  coverIds = SAMPLE_COMIC_IDS,
): LibraryContent & { comics: DoneComic[] } {
  const comics = coverIds.map((coverId) => {
    const { response } = appraiseReading({ reading: getSampleReading(coverId), barcode: null });
    return buildComic(analysisSchema.parse(response));
  });
  const photos = Object.fromEntries(
    comics.map(({ id }, index) => [id, readCoverBase64(coverIds[index])]),
  );
  return { comics, photos };
}
