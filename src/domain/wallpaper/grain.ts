import { memoize } from '@/domain/common/memoize';

import { CONFIG_RANGES } from './config';

export const GRAIN_TILE_SIZE = 48;

const SPECK_SIZE = 0.6;
const SPECKS_PER_DETAIL_STEP = 12;
const MIN_OPACITY = 0.02;
const OPACITY_PER_DETAIL_STEP = 0.0018;
// The Park-Miller generator.
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2_147_483_647;

const listSpecks = memoize((seed: number): string[] => {
  let state = seed;
  function getNextCoordinate(): number {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return Math.round(((state / RANDOM_MODULUS) * (GRAIN_TILE_SIZE + SPECK_SIZE) - SPECK_SIZE) * 10) / 10;
  }

  const speckOutline = `h${SPECK_SIZE}v${SPECK_SIZE}h-${SPECK_SIZE}z`;
  const length = CONFIG_RANGES.detail.max * SPECKS_PER_DETAIL_STEP;
  return Array.from({ length }, () => `M${getNextCoordinate()} ${getNextCoordinate()}${speckOutline}`);
});

/** Returns SVG path data for one tile of grain. With the same `seed`, a higher `detail` only adds specks. */
export function buildGrainPath(detail: number, seed: number): string {
  return listSpecks(seed)
    .slice(0, detail * SPECKS_PER_DETAIL_STEP)
    .join('');
}

/** Dense grain is also stronger, or it would average out in the scaled-down preview. */
export function getGrainOpacity(detail: number): number {
  return MIN_OPACITY + detail * OPACITY_PER_DETAIL_STEP;
}
