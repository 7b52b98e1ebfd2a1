import { listSubjects, MIN_FONT_SIZE } from '@/domain/layout/block-text';
import { measureText } from '@/domain/layout/measure-text';
import type { PatternPage } from '@/domain/schedule/types';
import { describePatternColumn, getRotationSymbol } from '@/domain/text/rotation-text';

import { insetRect, positionText, type Rect, type TextLine } from './geometry';
import { canShowRowTimes, layOutRowLabels, layOutRules } from './scene-axis';
import { layOutBlocks } from './scene-block';
import { layOutSections, type Section, splitIntoChunks } from './scene-sections';
import { PANEL_MARGIN, pickFullerScene, type SceneOptions, type SceneTimetable } from './scene-timetable';
import { layOutWeekBadge } from './week-badge';

type SectionParts = Pick<SceneTimetable, 'classes' | 'labels' | 'panels' | 'rules' | 'badges'>;

const NUMBER_AXIS_WIDTH = 21;
const TIME_AXIS_WIDTH = 34;
const HEADING_FONT_SIZE = 12;
const HEADING_GAP_EM = 1;
/** Fewer rotation days than this are never split into two bands. */
const MIN_SPLIT_COLUMN_COUNT = 7;

function layOutHeadings({ columns }: Section['week'], header: Rect, { schedule, localizer }: SceneOptions): TextLine[] {
  const fittingFontSize = Math.min(
    ...columns.map(
      (column) =>
        (column.width * header.width) /
        (measureText(describePatternColumn(schedule, column, 'short', localizer), 'bold') + HEADING_GAP_EM),
    ),
  );
  const fitsShortStyle = fittingFontSize >= MIN_FONT_SIZE;
  const fontSize = Math.min(HEADING_FONT_SIZE, fitsShortStyle ? fittingFontSize : Infinity);
  return columns.map((column) => {
    const text = describePatternColumn(schedule, column, fitsShortStyle ? 'short' : 'narrow', localizer);
    return positionText(
      { text, fontSize, weight: 'bold' },
      header.x + (column.left + column.width / 2) * header.width,
      header.y + header.height * 0.47,
    );
  });
}

function layOutSection(
  { rotationIndex, week, rect, headerHeight }: Section,
  showsRowTimes: boolean,
  subjects: string[],
  options: SceneOptions,
): SectionParts {
  const { schedule, pages } = options;
  const axisWidth = showsRowTimes ? TIME_AXIS_WIDTH : NUMBER_AXIS_WIDTH;
  const body = {
    x: rect.x + axisWidth,
    y: rect.y + headerHeight,
    width: rect.width - axisWidth,
    height: rect.height - headerHeight,
  };
  const header = { ...body, y: rect.y, height: headerHeight };
  const axis = { ...body, x: rect.x - PANEL_MARGIN, width: axisWidth };

  const { lines, labelledMinutes } = layOutRowLabels(week, axis, showsRowTimes, options);
  const classes = layOutBlocks(week, { ...options, body, subjects, labelledMinutes });
  const badgeOptions = {
    x: axis.x + axis.width / 2,
    anchor: 'middle',
    centerY: rect.y + headerHeight * 0.47,
  } as const;
  return {
    classes,
    labels: [...layOutHeadings(week, header, options), ...lines],
    panels: [insetRect(header, PANEL_MARGIN), axis],
    rules: layOutRules(week, classes, body),
    badges:
      pages.length > 1 && rotationIndex !== null
        ? [layOutWeekBadge(getRotationSymbol(schedule, rotationIndex), badgeOptions)]
        : [],
  };
}

function layOutPages(pages: PatternPage[], options: SceneOptions): SceneTimetable {
  const { showsTimes } = options;
  const sections = layOutSections(pages, options);
  const subjects = listSubjects(sections.flatMap(({ week }) => week.blocks));
  const showsRowTimes =
    showsTimes && sections.every(({ week, rect, headerHeight }) => canShowRowTimes(week, rect.height - headerHeight));
  const parts = sections.map((section) => layOutSection(section, showsRowTimes, subjects, options));
  const classes = parts.flatMap((part) => part.classes);
  return {
    kind: 'grid',
    classes,
    unnamedCount: classes.filter(({ subjectLines }) => subjectLines.length === 0).length,
    labels: parts.flatMap((part) => part.labels),
    panels: parts.flatMap((part) => part.panels),
    rules: parts.flatMap((part) => part.rules),
    badges: parts.flatMap((part) => part.badges),
  };
}

/** Lays out one grid for each page. The days of a long rotation go into two bands when that shows more. */
export function layOutGrid(options: SceneOptions): SceneTimetable {
  const scene = layOutPages(options.pages, options);
  const { columns } = options.pages[0]!;
  if (columns.length < MIN_SPLIT_COLUMN_COUNT || columns[0]!.weekday !== null) return scene;
  const halves = splitIntoChunks(columns, Math.ceil(columns.length / 2)).map((half) => ({
    rotationIndex: null,
    columns: half,
  }));
  return pickFullerScene(scene, () => layOutPages(halves, options));
}
