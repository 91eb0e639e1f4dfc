export const DEFECT_KINDS = [
  'spine_ticks',
  'crease',
  'corner_wear',
  'edge_wear',
  'tear',
  'missing_piece',
  'tape',
  'writing',
  'stain',
  'spine_roll',
  'spine_split',
  'rusty_staple',
  'fading',
  'tanning',
  'surface_wear',
] as const;

export const DEFECT_SEVERITIES = ['slight', 'moderate', 'heavy'] as const;

/** Cells of a 3 × 3 grid over the upright cover, in row-major order. */
// prettier-ignore
export const DEFECT_ZONES = [
  'top_left', 'top', 'top_right',
  'spine', 'centre', 'right',
  'bottom_left', 'bottom', 'bottom_right',
] as const;

export type DefectKind = (typeof DEFECT_KINDS)[number];
export type DefectSeverity = (typeof DEFECT_SEVERITIES)[number];
export type DefectZone = (typeof DEFECT_ZONES)[number];

export interface Defect {
  kind: DefectKind;
  severity: DefectSeverity;
  zone: DefectZone;
}

export const DEFECT_NAMES: Record<DefectKind, string> = {
  spine_ticks: 'Spine ticks',
  crease: 'Crease',
  corner_wear: 'Corner wear',
  edge_wear: 'Edge wear',
  tear: 'Tear',
  missing_piece: 'Missing piece',
  tape: 'Tape',
  writing: 'Writing',
  stain: 'Stain',
  spine_roll: 'Spine roll',
  spine_split: 'Spine split',
  rusty_staple: 'Rusty staple',
  fading: 'Fading',
  tanning: 'Tanning',
  surface_wear: 'Surface wear',
};

/** Grading guides disagree on these caps; the table holds the lenient figures. */
const GRADE_CAPS: Record<DefectKind, Record<DefectSeverity, number>> = {
  spine_ticks: { slight: 9.4, moderate: 8.5, heavy: 6 },
  corner_wear: { slight: 9.4, moderate: 8.5, heavy: 6 },
  edge_wear: { slight: 9.4, moderate: 8.5, heavy: 6 },
  surface_wear: { slight: 9.4, moderate: 8.5, heavy: 6 },
  fading: { slight: 9.4, moderate: 8.5, heavy: 6 },
  tanning: { slight: 9.4, moderate: 8.5, heavy: 6 },
  crease: { slight: 9.4, moderate: 8, heavy: 4 },
  tear: { slight: 9.4, moderate: 7, heavy: 3 },
  stain: { slight: 9.4, moderate: 7, heavy: 3 },
  missing_piece: { slight: 9, moderate: 6, heavy: 3 },
  tape: { slight: 8, moderate: 7, heavy: 4 },
  writing: { slight: 9, moderate: 8, heavy: 5 },
  spine_roll: { slight: 9.4, moderate: 8, heavy: 4 },
  rusty_staple: { slight: 9.4, moderate: 8, heavy: 4 },
  spine_split: { slight: 9, moderate: 6, heavy: 2.5 },
};

/** Returns the highest grade that `defect` allows on an otherwise clean comic. */
export function getDefectGradeCap(defect: Defect): number {
  return GRADE_CAPS[defect.kind][defect.severity];
}
