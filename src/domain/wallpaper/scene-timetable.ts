import type { FittedText } from '@/domain/layout/fit-text';
import type { Occurrence, PatternPage, Schedule } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';

import { type Rect, sumValues, type TextLine } from './geometry';
import type { WeekBadge } from './week-badge';

export type SceneOptions = {
  schedule: Schedule;
  pages: PatternPage[];
  frame: Rect;
  showsTimes: boolean;
  showsLocations: boolean;
  localizer: Localizer;
};

export type SceneClass = {
  subject: string;
  color: string;
  rect: Rect;
  /** A short bar in the class's tone, for a list and for blocks without a colour of their own. */
  marker: Rect;
  subjectLines: TextLine[];
  detailLines: TextLine[];
  /** True when its location should be drawn and has no space. */
  lacksLocation: boolean;
  /** How much of its subject, location and start time can be read, from 0 to 1. */
  coverage: number;
};

/** A timetable in absolute coordinates, ready to draw. */
export type SceneTimetable = {
  kind: 'grid' | 'list';
  classes: SceneClass[];
  /** The number of classes whose subject is not drawn. */
  unnamedCount: number;
  labels: TextLine[];
  /** They contain all text that is drawn directly on the card. */
  panels: Rect[];
  rules: Rect[];
  badges: WeekBadge[];
};

export const PANEL_MARGIN = 1.25;
export const RULE_THICKNESS = 0.6;
const COVERAGE_WEIGHTS = { subject: 3 / 6, location: 2 / 6, time: 1 / 6 };
/** Shortened text has to be guessed, however little is missing. */
const MAX_SHORTENED_FRACTION = 0.8;
/** A smaller gain in mean coverage is no reason to leave the preferred arrangement. */
const MIN_COVERAGE_GAIN = 0.04;

function getShownFraction(text: string, { lines, isTruncated }: FittedText): number {
  if (text === '' || (lines.length > 0 && !isTruncated)) return 1;
  return MAX_SHORTENED_FRACTION * Math.min(1, lines.join('').length / text.length);
}

export function getCoverage(
  details: Pick<Occurrence, 'subject' | 'location'>,
  text: { subject: FittedText; location: FittedText },
  timeCoverage: number,
): number {
  return (
    COVERAGE_WEIGHTS.subject * getShownFraction(details.subject, text.subject) +
    COVERAGE_WEIGHTS.location * getShownFraction(details.location, text.location) +
    COVERAGE_WEIGHTS.time * timeCoverage
  );
}

function getMeanCoverage({ classes }: SceneTimetable): number {
  return classes.length === 0 ? 1 : sumValues(classes.map(({ coverage }) => coverage)) / classes.length;
}

/** Returns `preferred` unless the alternative names more classes or shows clearly more of them. */
export function pickFullerScene(preferred: SceneTimetable, layOutAlternative: () => SceneTimetable): SceneTimetable {
  const requiredCoverage = getMeanCoverage(preferred) + MIN_COVERAGE_GAIN;
  if (preferred.unnamedCount === 0 && requiredCoverage > 1) return preferred;
  const alternative = layOutAlternative();
  const isFuller =
    alternative.unnamedCount === preferred.unnamedCount
      ? getMeanCoverage(alternative) >= requiredCoverage
      : alternative.unnamedCount < preferred.unnamedCount;
  return isFuller ? alternative : preferred;
}
