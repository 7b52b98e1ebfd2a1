import { getBlockTextColor, mixColors } from '@/domain/layout/color';
import type { Size } from '@/domain/layout/fit-text';

type BlockStyle = {
  fill: string;
  fillOpacity: number;
  textColor: string;
  borderColor?: string;
  /** The colour of a short bar that identifies the class on a block without a colour of its own. */
  markerColor?: string;
};

export type GridStyle = {
  /** The colour of a flat card. */
  cardColor: string;
  labelColor: string;
  blockRadius: number;
  getBlockStyle: (classColor: string) => BlockStyle;
};

const WHITE = '#FFFFFF';

export function getSolidBlockStyle(fill: string): BlockStyle {
  return { fill, fillOpacity: 1, textColor: getBlockTextColor(fill) };
}

export function getPastelBlockStyle(classColor: string): BlockStyle {
  return getSolidBlockStyle(mixColors(classColor, WHITE, 0.52));
}

export function getTranslucentBlockStyle(classColor: string): BlockStyle {
  return {
    fill: WHITE,
    fillOpacity: 0.1,
    textColor: WHITE,
    borderColor: 'rgba(255, 255, 255, 0.2)',
    markerColor: classColor,
  };
}

/** Without a fill, which would reduce the contrast of big text behind the block. */
export function getOutlinedBlockStyle(classColor: string): BlockStyle {
  return { ...getTranslucentBlockStyle(classColor), fillOpacity: 0 };
}

/** A small block gets smaller corners, so that they stay circular and clear of its text. */
export function getBlockRadius({ blockRadius }: GridStyle, { width, height }: Size, scale: number): number {
  return Math.min(blockRadius * scale, width / 5, height / 5);
}

/** Solid colour blocks on white, as on the home screen. */
export const PLAIN_GRID_STYLE: GridStyle = {
  cardColor: WHITE,
  labelColor: '#3D4248',
  blockRadius: 6,
  getBlockStyle: getSolidBlockStyle,
};
