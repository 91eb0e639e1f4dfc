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
const COARSE_GRID_SIZE = 5;
const FINE_GRID_SIZE = 16;
const SEARCH_STEP = 16;
const MIN_REGION_SIZE = 64;
const REFINED_CANDIDATE_COUNT = 12;
const MIN_CORRELATION = 0.93;
const REGION_EDGES = ['left', 'top', 'right', 'bottom'] as const;

/** A template is the central 75% of a sample, which a photo still contains after cropping. */
const TEMPLATE_INSET = THUMBNAIL_SIZE / 8;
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

interface Template extends SampleMatch {
  coarseSignature: Float64Array;
  fineSignature: Float64Array;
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
    coarseSignature: computeSignature(image, TEMPLATE_REGION, COARSE_GRID_SIZE),
    fineSignature: computeSignature(image, TEMPLATE_REGION, FINE_GRID_SIZE),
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
    const signature = computeSignature(image, region, COARSE_GRID_SIZE);
    for (const candidate of candidates) {
      const correlation = getDotProduct(signature, candidate.template.coarseSignature);
      if (correlation > candidate.correlation) Object.assign(candidate, { region, correlation });
    }
  }
  return candidates.sort((first, second) => second.correlation - first.correlation);
}

/** Hill-climbs on the fine signature, moving one edge of the region at a time. */
function refineCandidate(
  image: IntegralImage,
  { template, region: startRegion }: Candidate,
): Candidate {
  function scoreRegion(region: Region): Candidate {
    const signature = computeSignature(image, region, FINE_GRID_SIZE);
    return { template, region, correlation: getDotProduct(signature, template.fineSignature) };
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
        candidates.map((candidate) => refineCandidate(image, candidate)),
      );
      if (correlation < MIN_CORRELATION) return null;
      return { sample: template.sample, rotation: template.rotation };
    },
  };
}
