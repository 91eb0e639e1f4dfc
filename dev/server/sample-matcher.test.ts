import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { SAMPLE_COVERS } from '../covers/sample-covers';
import { createSampleMatcher } from './sample-matcher';

const matcher = await createSampleMatcher();
const SAMPLE_IDS = SAMPLE_COVERS.map(({ id }) => id);
const TABLE_COLOR = '#6b4a2f';

/** Returns the sample at 400 × 600, recompressed at a low quality. */
async function loadSample(id: string) {
  const file = await readFile(new URL(`../covers/images/${id}.jpg`, import.meta.url));
  return sharp(
    await sharp(file).resize(400, 600, { fit: 'fill' }).jpeg({ quality: 50 }).toBuffer(),
  );
}

async function findSample(image: ReturnType<typeof sharp>) {
  const match = await matcher.findSample(await image.jpeg().toBuffer());
  return match && { id: match.sample.id, rotation: match.rotation };
}

describe.each(SAMPLE_IDS)('sample %s', (id) => {
  it('is recognized after an uneven crop', async () => {
    const image = (await loadSample(id)).extract({ left: 40, top: 20, width: 345, height: 520 });

    expect(await findSample(image)).toEqual({ id, rotation: 0 });
  });

  it('is recognized with a margin of table', async () => {
    const margins = { left: 130, right: 60, top: 40, bottom: 110 };
    const image = (await loadSample(id)).extend({ ...margins, background: TABLE_COLOR });

    expect(await findSample(image)).toEqual({ id, rotation: 0 });
  });
});

it.each([
  [90, 270],
  [180, 180],
  [270, 90],
])('reports a photo turned %i° clockwise as needing %i°', async (turn, rotation) => {
  const id = SAMPLE_IDS[0]!;

  expect(await findSample((await loadSample(id)).rotate(turn))).toEqual({ id, rotation });
});

it('does not match a sample with inverted colours', async () => {
  expect(await findSample((await loadSample(SAMPLE_IDS[0]!)).negate())).toBeNull();
});

it('does not match a flat image', async () => {
  const image = sharp({
    create: { width: 400, height: 600, channels: 3, background: TABLE_COLOR },
  });

  expect(await findSample(image)).toBeNull();
});
