import type { IsoDate } from '@/domain/time/date';

import { type CardEdges, CONFIG_RANGES, type Picture, SAFE_AREA } from './config';
import { getCurrentWeek, selectPages } from './pages';
import type { CardPalette } from './palettes/palette';
import { layOutWallpaper, type WallpaperInput, type WallpaperLayout } from './wallpaper-layout';

/** `input` has the pages and edges that `layout` uses. `rotationIndex` is null unless it shows a single week of several. */
export type WallpaperPlan = { input: WallpaperInput; layout: WallpaperLayout; rotationIndex: number | null };

/** A span is the distance between the card's edges, in percent of the screen's height. */
const MIN_SPAN = CONFIG_RANGES.cardBottomPercent.min - CONFIG_RANGES.cardTopPercent.max;
const MAX_SPAN = SAFE_AREA.bottomPercent - SAFE_AREA.topPercent;

function getSpan({ cardTopPercent, cardBottomPercent }: CardEdges): number {
  return cardBottomPercent - cardTopPercent;
}

/** Moves the bottom edge first, because the top one keeps the card clear of the clock and widgets. */
function applySpan(input: WallpaperInput, span: number): WallpaperInput {
  const cardBottomPercent = Math.min(SAFE_AREA.bottomPercent, input.cardTopPercent + span);
  return { ...input, cardTopPercent: cardBottomPercent - span, cardBottomPercent };
}

/** Bisects for the least span that names every class. It is `maxSpan` when no smaller one does. */
function findMinSpan(input: WallpaperInput, minSpan: number, maxSpan: number): number {
  const range = { min: minSpan, max: maxSpan };
  // Most timetables fit the least span, so it is tried first.
  for (let span = minSpan; range.min < range.max; span = Math.floor((range.min + range.max) / 2)) {
    if (layOutWallpaper(applySpan(input, span)).timetable.unnamedCount === 0) range.max = span;
    else range.min = span + 1;
  }
  return range.max;
}

/** Widens edges that were chosen for another timetable, theme or device and are too close for this one. */
function planPages(fullInput: WallpaperInput, requestedIndex: number | null): WallpaperPlan {
  const input = { ...fullInput, pages: selectPages(fullInput.pages, requestedIndex) };
  const rotationIndex = input.pages.length === 1 ? input.pages[0]!.rotationIndex : null;
  const layout = layOutWallpaper(input);
  if (layout.timetable.unnamedCount === 0) return { input, layout, rotationIndex };

  const widestInput = applySpan(input, MAX_SPAN);
  const widestLayout = layOutWallpaper(widestInput);
  if (widestLayout.timetable.unnamedCount > 0) return { input: widestInput, layout: widestLayout, rotationIndex };
  const widenedInput = applySpan(input, findMinSpan(input, getSpan(input) + 1, MAX_SPAN));
  return { input: widenedInput, layout: layOutWallpaper(widenedInput), rotationIndex };
}

/**
 * Plans a picture of week `chosenIndex`, or of all weeks when it is null. Without a choice, it has all weeks where every
 * class can be named, and otherwise the current one.
 */
export function planWallpaper(input: WallpaperInput, today: IsoDate, chosenIndex?: number | null): WallpaperPlan {
  const plan = planPages(input, chosenIndex ?? null);
  if (chosenIndex !== undefined || input.pages.length === 1 || plan.layout.timetable.unnamedCount === 0) return plan;
  return planPages(input, getCurrentWeek(input.timetable.schedule, input.pages, today).rotationIndex);
}

/** Returns the range in which each edge can move before a name would vanish. */
export function findEdgeLimits({
  input,
  layout,
}: WallpaperPlan): Record<keyof CardEdges, { min: number; max: number }> {
  const minSpan = layout.timetable.unnamedCount > 0 ? MAX_SPAN : findMinSpan(input, MIN_SPAN, getSpan(input));
  const { cardTopPercent: topRange, cardBottomPercent: bottomRange } = CONFIG_RANGES;
  return {
    cardTopPercent: { ...topRange, max: Math.min(topRange.max, input.cardBottomPercent - minSpan) },
    cardBottomPercent: { ...bottomRange, min: Math.max(bottomRange.min, input.cardTopPercent + minSpan) },
  };
}

export function describePicture({ input, layout, rotationIndex }: WallpaperPlan, { blocks }: CardPalette): Picture {
  const { target, hasBigText, showsTimes, showsLocations } = input;
  const showsColors = layout.timetable.kind === 'list' || !blocks.fill || Boolean(blocks.hasMarker);
  return { device: target.device, rotationIndex, showsName: hasBigText, showsColors, showsTimes, showsLocations };
}
