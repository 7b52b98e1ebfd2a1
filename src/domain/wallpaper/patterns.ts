import type { Size } from '@/domain/layout/fit-text';

import { buildRectsPath } from './geometry';

/** Returns SVG path data for each layer of a pattern that repeats every `step` units. Translucent layers add up. */
type PatternBuilder = (size: Size, step: number) => string[];

const RAY_COUNT = 14;
const PETAL_COUNT = 5;

/** Returns positions `step` apart that cover `length` and are symmetric about its middle. */
function listOffsets(length: number, step: number): number[] {
  const sideCount = Math.ceil(length / 2 / step);
  return Array.from({ length: 2 * sideCount + 1 }, (_, index) => length / 2 + (index - sideCount) * step);
}

/** Returns the vertical and the horizontal bands. */
function buildBands({ width, height }: Size, step: number, thickness: number): [string, string] {
  return [
    buildRectsPath(listOffsets(width, step).map((x) => ({ x: x - thickness / 2, y: 0, width: thickness, height }))),
    buildRectsPath(listOffsets(height, step).map((y) => ({ x: 0, y: y - thickness / 2, width, height: thickness }))),
  ];
}

/** Repeats a shape in rows half a step apart, of which every other one is shifted. `variant` runs from 0 to 1. */
function repeatShape(
  { width, height }: Size,
  step: number,
  buildShape: (x: number, y: number, variant: number) => string,
): string {
  return listOffsets(height, step / 2)
    .flatMap((y, rowIndex) =>
      listOffsets(width, step).map((x, index) =>
        buildShape(x + ((rowIndex % 2) * step) / 2, y, ((rowIndex * rowIndex + index * 3) % 7) / 6),
      ),
    )
    .join('');
}

function buildCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0a${radius} ${radius} 0 0 1 ${-2 * radius} 0z`;
}

function buildFlower(x: number, y: number, radius: number, rotation: number): string {
  return Array.from({ length: PETAL_COUNT }, (_, index) => {
    const angle = rotation + (2 * Math.PI * index) / PETAL_COUNT;
    return buildCircle(x + radius * Math.cos(angle), y + radius * Math.sin(angle), radius * 0.62);
  }).join('');
}

function buildStar(x: number, y: number, radius: number): string {
  const center = `Q${x} ${y} `;
  return `M${x} ${y - radius}${center}${x + radius} ${y}${center}${x} ${y + radius}${center}${x - radius} ${y}${center}${x} ${y - radius}z`;
}

function buildRays({ width, height }: Size): string {
  const getPoint = (edgeIndex: number): string => {
    const angle = (Math.PI * edgeIndex) / RAY_COUNT;
    return `${width / 2 + (width + height) * Math.sin(angle)} ${height * 0.6 + (width + height) * Math.cos(angle)}`;
  };
  return Array.from(
    { length: RAY_COUNT },
    (_, index) => `M${width / 2} ${height * 0.6}L${getPoint(2 * index - 0.5)}L${getPoint(2 * index + 0.5)}z`,
  ).join('');
}

function buildWaves({ width, height }: Size): string[] {
  return [0.29, 0.52, 0.76, 0.92].map((level, index) => {
    const y = level * height;
    const rise = (index % 2 === 0 ? 0.08 : -0.08) * height;
    return `M0 ${y}C${width * 0.35} ${y - rise} ${width * 0.6} ${y + rise} ${width} ${y - rise / 3}V${height}H0z`;
  });
}

const PATTERN_BUILDERS = {
  gingham: (size, step) => buildBands(size, step, step / 2),
  stripes: (size, step) => [buildBands(size, step, step / 2)[0]],
  graph: (size, step) => [buildBands(size, step / 2, step / 60).join('')],
  checks: (size, step) => [
    repeatShape(size, 2 * step, (x, y) => buildRectsPath([{ x, y, width: step, height: step }])),
  ],
  dots: (size, step) => [repeatShape(size, 1.3 * step, (x, y) => buildCircle(x, y, step / 9))],
  flowers: (size, step) => [
    repeatShape(size, 2.3 * step, (x, y, variant) => buildFlower(x, y, step * (0.13 + 0.06 * variant), 4 * variant)),
  ],
  stars: (size, step) => [
    repeatShape(size, 2.6 * step, (x, y, variant) =>
      buildStar(x + variant * step, y - variant * step * 0.6, step * (0.06 + 0.14 * variant ** 2)),
    ),
  ],
  rays: (size) => [buildRays(size)],
  waves: buildWaves,
} satisfies Record<string, PatternBuilder>;

export type PatternName = keyof typeof PATTERN_BUILDERS;

/** Returns SVG path data for each layer of the pattern, which repeats `repeatCount` times over the shorter side. */
export function buildPatternPaths(name: PatternName, size: Size, repeatCount: number): string[] {
  const buildPaths: PatternBuilder = PATTERN_BUILDERS[name];
  return buildPaths(size, Math.round(Math.min(size.width, size.height) / repeatCount));
}
