import { fitDetailText, listSubjects, MIN_FONT_SIZE } from '@/domain/layout/block-text';
import { fitText, LINE_HEIGHT_RATIO } from '@/domain/layout/fit-text';
import { measureText } from '@/domain/layout/measure-text';

import { insetRect, positionText, type Rect } from './geometry';
import {
  arrangeList,
  COLUMN_GAP_FRACTION,
  DETAIL_FONT_RATIO,
  getGroupHeightEm,
  LIST_SPACING,
  type ListTabs,
} from './list-arrangement';
import { countGroupLines, type ListGroup, listGroups, type ListRow } from './list-groups';
import {
  getCoverage,
  PANEL_MARGIN,
  RULE_THICKNESS,
  type SceneClass,
  type SceneOptions,
  type SceneTimetable,
} from './scene-timetable';
import { layOutWeekBadge } from './week-badge';

type RowStyle = { fontSize: number; isStacked: boolean; tabs: ListTabs; subjects: string[] };

const SIDE_PADDING = 8;
const PANEL_OUTSET = 5;
/** Rows spread over the frame up to this multiple of their closest spacing. */
const MAX_STRETCH = { inline: 1.9, stacked: 1.3 };
/** Beside a long subject, a location keeps up to this fraction of their width. */
const MIN_LOCATION_FRACTION = 0.34;
/** In ems. */
const MARKER = { width: 0.26, height: 1.05 };
const STACKED_LINE_OFFSET_EM = 0.58;

function layOutRow(row: ListRow, rect: Rect, { fontSize, isStacked, tabs, subjects }: RowStyle): SceneClass {
  const getX = (tab: keyof ListTabs): number => rect.x + tabs[tab] * fontSize;
  const detailFontSize = Math.max(MIN_FONT_SIZE, fontSize * DETAIL_FONT_RATIO);
  const width = rect.x + rect.width - getX('subject');
  const height = fontSize * LINE_HEIGHT_RATIO;
  const gap = LIST_SPACING.locationGap * fontSize;
  const isInline = !isStacked && row.location !== '';

  const reservedWidth = isInline
    ? Math.min(measureText(row.location, 'medium') * detailFontSize, width * MIN_LOCATION_FRACTION) + gap
    : 0;
  const subject = fitText(row.subject, {
    width: width - reservedWidth,
    height,
    weight: 'bold',
    maxFontSize: fontSize,
    minFontSize: fontSize,
    peerTexts: subjects,
  });
  const usedWidth = isInline ? measureText(subject.lines.join(''), 'bold') * fontSize + gap : 0;
  const location = fitDetailText(
    row.location,
    { width: width - usedWidth, height: detailFontSize * LINE_HEIGHT_RATIO },
    detailFontSize,
  );

  const centerY = rect.y + rect.height / 2;
  const offset = isStacked ? STACKED_LINE_OFFSET_EM * fontSize : 0;
  const markerHeight = MARKER.height * fontSize + 2 * offset;
  const locationRun = { text: location.lines.join(' '), fontSize: location.fontSize, weight: 'medium' } as const;
  return {
    subject: row.subject,
    color: row.color,
    rect,
    marker: { x: getX('marker'), y: centerY - markerHeight / 2, width: MARKER.width * fontSize, height: markerHeight },
    subjectLines: subject.lines.map((text) =>
      positionText({ text, fontSize, weight: 'bold' }, getX('subject'), centerY - offset, 'start'),
    ),
    detailLines: [
      positionText(
        { text: row.periodNumber, fontSize: detailFontSize, weight: 'bold' },
        getX('periodNumber'),
        centerY - offset,
        'end',
      ),
      positionText(
        { text: row.time, fontSize: detailFontSize, weight: 'medium' },
        getX('time'),
        centerY - offset,
        'end',
      ),
      isStacked
        ? positionText(locationRun, getX('subject'), centerY + offset, 'start')
        : positionText(locationRun, rect.x + rect.width, centerY, 'end'),
    ].filter(({ text }) => text !== ''),
    lacksLocation: row.location !== '' && location.lines.length === 0,
    coverage: getCoverage(row, { subject, location }, 1),
  };
}

function layOutGroup(
  group: ListGroup,
  rect: Rect,
  style: RowStyle,
  { localizer }: SceneOptions,
): Pick<SceneTimetable, 'classes' | 'labels'> {
  const { fontSize, isStacked, tabs } = style;
  const height = rect.height / countGroupLines(group);
  const dayNameY = rect.y + height / 2 - (isStacked ? STACKED_LINE_OFFSET_EM * fontSize : 0);
  const labels = [positionText({ text: group.dayName, fontSize, weight: 'bold' }, rect.x, dayNameY, 'start')];
  if (group.omittedCount > 0) {
    const text = localizer.translate('wallpaper.layout.omitted', { count: group.omittedCount });
    labels.push(
      positionText(
        { text, fontSize, weight: 'medium' },
        rect.x + tabs.subject * fontSize,
        rect.y + rect.height - height / 2,
        'start',
      ),
    );
  }
  return {
    labels,
    classes: group.rows.map((row, index) => layOutRow(row, { ...rect, y: rect.y + index * height, height }, style)),
  };
}

/** Lays out one row for each class, grouped by day, from the top of the frame. */
export function layOutList(options: SceneOptions): SceneTimetable {
  const frame = insetRect(options.frame, SIDE_PADDING, 0);
  const groups = listGroups(options);
  const rows = groups.flatMap((group) => group.rows);
  const { columns, columnWidth, tabs, isStacked, ...sizes } = arrangeList(groups, frame);
  const fontSize = Math.max(MIN_FONT_SIZE, sizes.fontSize);
  const spacingUnit = Math.min(
    sizes.maxFontSizeByHeight,
    fontSize * (isStacked ? MAX_STRETCH.stacked : MAX_STRETCH.inline),
  );
  const style = { fontSize, isStacked, tabs, subjects: listSubjects(rows.map((occurrence) => ({ occurrence }))) };

  const scene: SceneTimetable = {
    kind: 'list',
    unnamedCount: 0,
    classes: [],
    labels: [],
    panels: [],
    rules: [],
    badges: [],
  };
  for (const [columnIndex, column] of columns.entries()) {
    const x = frame.x + columnIndex * (columnWidth + COLUMN_GAP_FRACTION * frame.width);
    let y = frame.y;
    for (const group of column) {
      const headingHeight = group.weekName ? LIST_SPACING.weekHeading * spacingUnit : 0;
      if (group.weekName)
        scene.badges.push(layOutWeekBadge(group.weekName, { x, anchor: 'start', centerY: y + headingHeight / 2 }));
      else if (y > frame.y)
        scene.rules.push({ x, y: y - RULE_THICKNESS / 2, width: columnWidth, height: RULE_THICKNESS });

      const rect = {
        x,
        y: y + headingHeight,
        width: columnWidth,
        height: getGroupHeightEm(group, isStacked) * spacingUnit - headingHeight,
      };
      const { classes, labels } = layOutGroup(
        group,
        insetRect(rect, 0, (LIST_SPACING.groupGap * spacingUnit) / 2),
        style,
        options,
      );
      scene.classes.push(...classes);
      scene.labels.push(...labels);
      scene.panels.push(insetRect(rect, -PANEL_OUTSET, PANEL_MARGIN));
      y = rect.y + rect.height;
    }
  }
  return {
    ...scene,
    unnamedCount: rows.length - scene.classes.filter(({ subjectLines }) => subjectLines.length > 0).length,
  };
}
