import { type Reading, readingSchema } from '@spinetick/server/appraisal/reading';

import readings from './readings.json' with { type: 'json' };

export interface SampleCover {
  /** Base name of the cover's files: `artwork/<id>.svg` and `images/<id>.jpg`. */
  id: string;
  reading: Reading;
}

/** Twelve invented comics and a mug. The dev app bundles this module, so it cannot import Node. */
export const SAMPLE_COVERS: SampleCover[] = readings.map(({ id, reading }) => ({
  id,
  reading: readingSchema.parse(reading),
}));
