import type { ComponentType } from 'react';

import type { Size } from '@/domain/layout/fit-text';
import type { Colors } from '@/ui/theme/tokens';

import { BOARD_COLORS, WIDGET_SIZES } from './appearance';
import { BoardWidget } from './BoardWidget';
import { ClassClockWidget } from './ClassClockWidget';
import { ClassCountWidget } from './ClassCountWidget';
import { DayScheduleWidget } from './DayScheduleWidget';
import { NextClassWidget } from './NextClassWidget';
import type { PreviewProps, WidgetPreview } from './preview-props';
import { TimelineWidget } from './TimelineWidget';
import { WeekWidget } from './WeekWidget';

export const WIDGET_KINDS = [
  'nextClass',
  'classCount',
  'classClock',
  'timeline',
  'board',
  'daySchedule',
  'week',
] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

type WidgetSpec = {
  size: Size;
  Content: ComponentType<PreviewProps>;
  /** The record whose `spokenText` describes the widget, instead of the state's. */
  spokenRecord?: 'template' | 'week';
  /** Replaces the theme's colours. */
  colors?: Colors;
};

export const WIDGETS: Record<WidgetKind, WidgetSpec> = {
  nextClass: { size: WIDGET_SIZES.small, Content: NextClassWidget },
  classCount: { size: WIDGET_SIZES.small, Content: ClassCountWidget, spokenRecord: 'template' },
  classClock: { size: WIDGET_SIZES.small, Content: ClassClockWidget },
  timeline: { size: WIDGET_SIZES.medium, Content: TimelineWidget },
  board: { size: WIDGET_SIZES.medium, Content: BoardWidget, colors: BOARD_COLORS },
  daySchedule: { size: WIDGET_SIZES.large, Content: DayScheduleWidget },
  week: { size: WIDGET_SIZES.large, Content: WeekWidget, spokenRecord: 'week' },
};

/** Returns true when every widget shows the same notice in place of its own content. */
export function isNotice({ entry }: WidgetPreview): boolean {
  return entry.phase === 'vacation' || entry.phase === 'termOver' || entry.phase === 'empty';
}

export function getSpokenText(kind: WidgetKind, preview: WidgetPreview): string {
  const { spokenRecord } = WIDGETS[kind];
  return spokenRecord && !isNotice(preview) ? preview[spokenRecord].spokenText : preview.spokenText;
}
