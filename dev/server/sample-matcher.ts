import { readFile } from 'node:fs/promises';

import { type Rotation, rotationSchema } from '@spinetick/core';

import { SAMPLE_COVERS, type SampleCover } from '../covers/sample-covers';
import {
  computeSignature,
  createIntegralImage,
  getDotProduct,
  type IntegralImage,
  type Region,
  THUMBNAIL_SIZE,
} from './image-signature';

const CENTER = THUMBNAIL_SIZE / 2;
const GRID_SIZES = { coarse: 5, fine: 16 };
const SEARCH_STEP = 16;
const MIN_REGION_SIZE = 64;
const REFINED_CANDIDATE_COUNT = 6;
/** A sample skewed by 3° scores 0.87 or more; unrelated covers were measured at 0.77 or less. */
const MIN_CORRELATION = 0.85;
const REGION_EDGES = ['left', 'top', 'right', 'bottom'] as const;

/** A template is the central 70% of a sample, which a photo still contains after cropping. */
const TEMPLATE_INSET = THUMBNAIL_SIZE * 0.15;
const TEMPLATE_REGION: Region = {
  left: TEMPLATE_INSET,
  top: TEMPLATE_INSET,
  right: THUMBNAIL_SIZE - TEMPLATE_INSET,
  bottom: THUMBNAIL_SIZE - TEMPLATE_INSET,
};

export interface SampleMatch {
  sample: SampleCover;
  /** Clockwise degrees that turn the photo upright. */
  rotation: Rotation;
}

export interface SampleMatcher {
  findSample(photo: Buffer): Promise<SampleMatch | null>;
}

type Resolution = keyof typeof GRID_SIZES;

interface Template extends SampleMatch {
  signatures: Record<Resolution, Float64Array>;
}

interface Candidate {
  template: Template;
  region: Region;
  correlation: number;
}

async function createTemplate(sample: SampleCover, rotation: Rotation): Promise<Template> {
  const file = await readFile(new URL(`../covers/images/${sample.id}.jpg`, import.meta.url));
  const image = await createIntegralImage(file, rotation);
  return {
    sample,
    rotation,
    signatures: {
      coarse: computeSignature(image, TEMPLATE_REGION, GRID_SIZES.coarse),
      fine: computeSignature(image, TEMPLATE_REGION, GRID_SIZES.fine),
    },
  };
}

function isSearchableRegion({ left, top, right, bottom }: Region): boolean {
  const isInsidePhoto = Math.min(left, top) >= 0 && Math.max(right, bottom) <= THUMBNAIL_SIZE;
  const containsCenter = Math.max(left, top) < CENTER && Math.min(right, bottom) > CENTER;
  return isInsidePhoto && containsCenter && Math.min(right - left, bottom - top) >= MIN_REGION_SIZE;
}

function listSearchRegions(): Region[] {
  const offsets = Array.from(
    { length: THUMBNAIL_SIZE / SEARCH_STEP + 1 },
    (_, index) => index * SEARCH_STEP,
  );
  const spans = offsets.flatMap((start) => offsets.map((end) => [start, end] as const));
  return spans
    .flatMap(([left, right]) => spans.map(([top, bottom]) => ({ left, top, right, bottom })))
    .filter(isSearchableRegion);
}

function getBestCandidate(candidates: Candidate[]): Candidate {
  return candidates.reduce((best, next) => (next.correlation > best.correlation ? next : best));
}

/** Returns each template's best region by coarse signature, best first. */
function findCandidates(
  image: IntegralImage,
  templates: Template[],
  regions: Region[],
): Candidate[] {
  const candidates = templates.map((template) => ({
    template,
    region: TEMPLATE_REGION,
    correlation: -1,
  }));
  for (const region of regions) {
    const signature = computeSignature(image, region, GRID_SIZES.coarse);
    for (const candidate of candidates) {
      const correlation = getDotProduct(signature, candidate.template.signatures.coarse);
      if (correlation > candidate.correlation) Object.assign(candidate, { region, correlation });
    }
  }
  return candidates.sort((first, second) => second.correlation - first.correlation);
}

/** Maximizes the correlation by hill climbing, moving one edge of the region at a time. */
function refineCandidate(
  image: IntegralImage,
  { template, region: startRegion }: Candidate,
  resolution: Resolution,
): Candidate {
  function scoreRegion(region: Region): Candidate {
    const signature = computeSignature(image, region, GRID_SIZES[resolution]);
    return {
      template,
      region,
      correlation: getDotProduct(signature, template.signatures[resolution]),
    };
  }

  let best = scoreRegion(startRegion);
  let step = SEARCH_STEP / 2;
  while (step >= 1) {
    const { region } = best;
    const neighbours = REGION_EDGES.flatMap((edge) =>
      [-step, step].map((offset) => ({ ...region, [edge]: region[edge] + offset })),
    );
    const next = getBestCandidate([
      best,
      ...neighbours.filter(isSearchableRegion).map(scoreRegion),
    ]);
    if (next === best) step /= 2;
    best = next;
  }
  return best;
}

/** Recognizes the sample covers by template matching at any position, scale and quarter turn. */
export async function createSampleMatcher(): Promise<SampleMatcher> {
  const regions = listSearchRegions();
  const templates = await Promise.all(
    SAMPLE_COVERS.flatMap((sample) =>
      [...rotationSchema.values].map((rotation) => createTemplate(sample, rotation)),
    ),
  );

  return {
    async findSample(photo) {
      const image = await createIntegralImage(photo);
      const candidates = findCandidates(image, templates, regions).slice(
        0,
        REFINED_CANDIDATE_COUNT,
      );
      const { template, correlation } = getBestCandidate(
        candidates
          .map((candidate) => refineCandidate(image, candidate, 'coarse'))
          .map((candidate) => refineCandidate(image, candidate, 'fine')),
      );
      if (correlation < MIN_CORRELATION) return null;
      return { sample: template.sample, rotation: template.rotation };
    },
  };
}
