import {
  type Appraisal,
  formatComicName,
  formatGrade,
  formatValueRange,
  getValueRange,
} from '@spinetick/core';

import type { Metric } from './metric';
import type { Outcome } from './run-cases';

const BARE_COLUMN_WIDTH = 76;

function formatAnswer(answer: Omit<Appraisal, 'era' | 'conditionLabel'> | null): string {
  if (answer === null) return 'no cover';
  return [
    formatComicName(answer),
    `${Math.round(answer.confidence * 100)}%`,
    formatGrade(answer.grade),
    formatValueRange(getValueRange(answer), answer.currency),
  ].join(', ');
}

function formatAnalysis(analysis: Outcome['analysis']): string {
  if (analysis === null) return formatAnswer(null);
  const { gradeLow, gradeHigh, originality, ifOriginal, barcode, checks } = analysis.details;
  return [
    formatAnswer(analysis),
    `likely ${formatGrade(gradeLow)} – ${formatGrade(gradeHigh)}`,
    originality !== 'no_reprint_signs' && originality,
    ifOriginal && `if original ${formatValueRange(ifOriginal, analysis.currency)}`,
    barcode,
    ...checks.filter(({ passed }) => !passed).map(({ text }) => `[${text}]`),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Formats the bare reading beside the pipeline's response. */
export function formatOutcome({ reading, analysis, error }: Outcome): string {
  return (
    error ?? `${formatAnswer(reading).padEnd(BARE_COLUMN_WIDTH)} | ${formatAnalysis(analysis)}`
  );
}

export function formatMetrics(metrics: Metric[]): string {
  const header = ['', 'Bare model', 'Spinetick', 'Target', ''];
  const rows = [
    header,
    ...metrics.map(({ name, bare, checked, target, isMet }) => [
      name,
      bare,
      checked,
      target,
      isMet ? 'met' : 'MISSED',
    ]),
  ];
  const widths = header.map((_, index) => Math.max(...rows.map((row) => row[index]?.length ?? 0)));
  return rows
    .map((row) => row.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join('  '))
    .join('\n');
}
