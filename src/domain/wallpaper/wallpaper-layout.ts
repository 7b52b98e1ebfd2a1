import type { Size } from '@/domain/layout/fit-text';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import { describeRotationWeek } from '@/domain/text/rotation-text';
import type { PatternPage } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import type { TimetableDraft } from '@/domain/timetable/app-data';

import { layOutBigText } from './big-text';
import type { CardEdges } from './config';
import { insetRect, type Rect, type TextLine } from './geometry';
import { layOutGrid, type SceneGrid } from './scene-grid';
import type { WallpaperTarget } from './target';
import { BADGE_HEIGHT, layOutWeekBadge, type WeekBadge } from './week-badge';

/** Every position and line of text of a wallpaper. It does not depend on colours, material or photo. */
export type WallpaperLayout = {
  size: Size;
  card: Rect & { rx: number };
  grid: SceneGrid;
  bigText: TextLine[];
  badge: WeekBadge | null;
};

type WallpaperInput = CardEdges & {
  timetable: TimetableDraft;
  page: PatternPage;
  target: WallpaperTarget;
  localizer: Localizer;
};

/** `cardWidth` is a fraction of the screen's width. Text grows with a screen that is wider than `baseWidth` points. */
const SHAPES = {
  phone: { cardWidth: 0.94, baseWidth: 400 },
  tabletPortrait: { cardWidth: 0.8, baseWidth: 620 },
  tabletLandscape: { cardWidth: 0.76, baseWidth: 1000 },
};
const CARD_PADDING = 8;
const CARD_RADIUS = 22;
/** The fraction of the content area's height that big text may fill. */
const BIG_TEXT_HEIGHT = 0.72;
/** The fraction of big text's first line that is above the card. */
const BIG_TEXT_OVERHANG = 0.76;
/** The largest fraction of the content area's height that the card gives up to big text. */
const MAX_CARD_OFFSET = 0.12;

/** Returns the rectangle that holds the card, its badge and big text. */
export function getContentArea({ device, size }: WallpaperTarget, edges: CardEdges): Rect {
  const width = size.width * SHAPES[device].cardWidth;
  const y = (size.height * edges.cardTopPercent) / 100;
  const area = { x: (size.width - width) / 2, y, width, height: (size.height * edges.cardBottomPercent) / 100 - y };
  // The card's border is centred on its edge.
  return insetRect(area, 1);
}

export function layOutWallpaper(input: WallpaperInput, hasBigText: boolean): WallpaperLayout {
  const {
    timetable: { name, schedule },
    page,
    target,
    localizer,
  } = input;
  const rotationWeek = describeRotationWeek(schedule, page.rotationIndex, localizer);
  const scale = Math.max(1, target.size.width / SHAPES[target.device].baseWidth);
  const area = getContentArea(target, input);
  const padding = CARD_PADDING * scale;

  const bigTextFrame = { ...insetRect(area, padding / 2, 0), height: area.height * BIG_TEXT_HEIGHT };
  const bigText = hasBigText ? layOutBigText(name, bigTextFrame) : [];
  const firstLineHeight = (bigText[0]?.y ?? area.y) - area.y;
  const cardOffset = Math.min(firstLineHeight * BIG_TEXT_OVERHANG, area.height * MAX_CARD_OFFSET);

  // The badge straddles the card's bottom edge.
  const badgeOverhang = rotationWeek ? (BADGE_HEIGHT * scale) / 2 : 0;
  const height = area.height - cardOffset - badgeOverhang;
  const card = { ...area, y: area.y + cardOffset, height, rx: CARD_RADIUS * scale };
  const badgeOptions = { right: card.x + card.width - card.rx, centerY: card.y + card.height, scale, localizer };

  const week = computeWeekLayout(schedule, page.columns);
  const frame = insetRect({ ...card, height: card.height - badgeOverhang / 2 }, padding);
  return {
    size: target.size,
    card,
    grid: layOutGrid(week, { schedule, frame, scale, showsPeriodTimes: target.device !== 'phone', localizer }),
    bigText,
    badge: rotationWeek ? layOutWeekBadge(rotationWeek, badgeOptions) : null,
  };
}
