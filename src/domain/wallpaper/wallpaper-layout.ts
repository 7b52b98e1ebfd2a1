import type { Size } from '@/domain/layout/fit-text';
import type { PatternPage } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { describeRotationWeek } from '@/domain/text/rotation-text';
import type { TimetableDraft } from '@/domain/timetable/app-data';

import { layOutBigText } from './big-text';
import type { CardEdges, LayoutChoice, WallpaperConfig } from './config';
import { insetRect, type Rect, type RoundedRect, type TextLine } from './geometry';
import { layOutGrid } from './scene-grid';
import { layOutList } from './scene-list';
import { pickFullerScene, type SceneOptions, type SceneTimetable } from './scene-timetable';
import type { WallpaperTarget } from './target';
import { BADGE_HEIGHT, layOutWeekBadge } from './week-badge';

/** Every position and line of text of a wallpaper. It does not depend on colours, material or photo. */
export type WallpaperLayout = {
  size: Size;
  /** Holds the card, its badge and big text. */
  area: Rect;
  card: RoundedRect;
  timetable: SceneTimetable;
  /** The first line is above the card, and the others are behind it. */
  bigText: TextLine[];
};

export type WallpaperInput = CardEdges &
  Pick<WallpaperConfig, 'layout' | 'showsTimes' | 'showsLocations'> & {
    timetable: TimetableDraft;
    pages: PatternPage[];
    hasBigText: boolean;
    target: WallpaperTarget;
    localizer: Localizer;
  };

/** Fractions of the screen's width. */
const CARD_WIDTHS = { phone: 0.94, tabletPortrait: 0.8, tabletLandscape: 0.76 };
const CARD_PADDING = 8;
const CARD_RADIUS = 22;
/** Fractions of the content area's height, for all of big text and for its first line. */
const BIG_TEXT_HEIGHT = 0.72;
const MAX_HEADLINE_HEIGHT = 0.16;
/** How far the card covers the foot of the headline. */
const HEADLINE_OVERLAP = 5;

export function getContentArea({ device, size }: WallpaperTarget, edges: CardEdges): Rect {
  const width = size.width * CARD_WIDTHS[device];
  const y = (size.height * edges.cardTopPercent) / 100;
  const area = { x: (size.width - width) / 2, y, width, height: (size.height * edges.cardBottomPercent) / 100 - y };
  // The card's border is centred on its edge.
  return insetRect(area, 1);
}

function layOutTimetable(choice: LayoutChoice, options: SceneOptions): SceneTimetable {
  if (choice === 'list') return layOutList(options);
  const grid = layOutGrid(options);
  return choice === 'grid' ? grid : pickFullerScene(grid, () => layOutList(options));
}

/** Lays out `input.pages` between exactly the given edges. */
export function layOutWallpaper(input: WallpaperInput): WallpaperLayout {
  const { pages, target, showsTimes, showsLocations, localizer } = input;
  const { name, schedule } = input.timetable;
  const area = getContentArea(target, input);

  const bigTextFrame = { ...insetRect(area, 1.5 * CARD_PADDING, CARD_PADDING), height: area.height * BIG_TEXT_HEIGHT };
  const bigText = input.hasBigText ? layOutBigText(name, bigTextFrame, area.height * MAX_HEADLINE_HEIGHT) : null;
  const cardTop = bigText ? bigText.headlineBottom - HEADLINE_OVERLAP : area.y;

  // The badge of a single week straddles the card's bottom edge.
  const weekName = pages.length === 1 ? describeRotationWeek(schedule, pages[0]!.rotationIndex, localizer) : null;
  const badgeOverhang = weekName ? BADGE_HEIGHT / 2 : 0;
  const frame = insetRect(
    { ...area, y: cardTop, height: area.y + area.height - badgeOverhang - cardTop },
    CARD_PADDING,
  );
  const timetable = layOutTimetable(input.layout, {
    schedule,
    pages,
    frame,
    showsTimes,
    showsLocations,
    localizer,
  });

  // The card ends with a short list, but still covers big text.
  const contentBottoms =
    timetable.panels.length > 0 ? timetable.panels.map(({ y, height }) => y + height) : [frame.y + frame.height];
  const cardBottom = Math.max(...contentBottoms, bigText?.bottom ?? 0) + CARD_PADDING;
  const card = { ...area, y: cardTop, height: cardBottom - cardTop, rx: CARD_RADIUS };
  const badges = weekName
    ? [layOutWeekBadge(weekName, { x: card.x + card.width - card.rx, anchor: 'end', centerY: cardBottom })]
    : timetable.badges;
  return { size: target.size, area, card, timetable: { ...timetable, badges }, bigText: bigText?.lines ?? [] };
}
