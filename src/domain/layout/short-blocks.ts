import type { GridBlock, GridRect, GridRow, WeekLayout } from './week-layout';

/** Absorbs floating-point error between edges that coincide. */
const EPSILON = 1e-9;

function getBottom({ top, height }: Pick<GridRect, 'top' | 'height'>): number {
  return top + height;
}

/** Returns the nearest blocks above (`step` -1) or below (`step` 1) the one at `index` that it could run into. */
function listNeighbors(blocks: readonly GridBlock[], index: number, step: -1 | 1): GridBlock[] {
  const { left, width, columnIndex } = blocks[index]!;
  const neighbors: GridBlock[] = [];
  for (let otherIndex = index + step; blocks[otherIndex]?.columnIndex === columnIndex; otherIndex += step) {
    const other = blocks[otherIndex]!;
    const sharedWidth = Math.min(left + width, other.left + other.width) - Math.max(left, other.left);
    if (sharedWidth > EPSILON) neighbors.push(other);
    if (sharedWidth > width - EPSILON) break;
  }
  return neighbors;
}

function getUpperLimit(blocks: readonly GridBlock[], index: number): number {
  return Math.max(0, ...listNeighbors(blocks, index, -1).map(getBottom));
}

function getLowerLimit(blocks: readonly GridBlock[], index: number): number {
  return Math.min(1, ...listNeighbors(blocks, index, 1).map(({ top }) => top));
}

/** A block grows downwards, so that its start stays true, unless growing upwards keeps it within its own rows. */
function growIntoEmptyTime(
  blocks: GridBlock[],
  rows: readonly GridRow[],
  getHeight: (block: GridBlock) => number,
): void {
  for (const [index, block] of blocks.entries()) {
    if (block.height >= getHeight(block)) continue;
    const upperLimit = getUpperLimit(blocks, index);
    const lowerLimit = getLowerLimit(blocks, index);
    const height = Math.min(getHeight(block), lowerLimit - upperLimit);
    if (Math.abs(lowerLimit - upperLimit - block.height) < EPSILON) continue;
    const firstRow = rows.find((row) => getBottom(row) > block.top + EPSILON) ?? block;
    const lastRow = rows.find((row) => getBottom(row) > getBottom(block) - EPSILON) ?? block;
    const top = Math.max(firstRow.top, Math.min(block.top, getBottom(lastRow) - height));
    block.top = Math.max(upperLimit, Math.min(top, lowerLimit - height));
    block.height = height;
  }
}

/** Pushes edges down and then, from the grid's end, back up. A taller neighbour absorbs the push by shrinking. */
function growIntoNeighbors(blocks: GridBlock[], getHeight: (block: GridBlock) => number): void {
  for (const [index, block] of blocks.entries()) {
    const top = Math.max(block.top, getUpperLimit(blocks, index));
    block.height = Math.max(block.height - (top - block.top), getHeight(block));
    block.top = top;
  }
  for (const [index, block] of [...blocks.entries()].reverse()) {
    const overlap = getBottom(block) - getLowerLimit(blocks, index);
    if (overlap <= 0) continue;
    const height = Math.max(block.height - overlap, getHeight(block));
    block.top = getBottom(block) - overlap - height;
    block.height = height;
  }
}

/**
 * Gives every block `minHeight`, from empty time or else from its neighbours, and then `getPreferredHeight` as far as
 * empty time allows. A column with too many blocks for that shares its height equally. Heights are fractions of the body.
 */
export function enlargeShortBlocks<Column>(
  layout: WeekLayout<Column>,
  minHeight: number,
  getPreferredHeight: (block: GridBlock) => number = () => minHeight,
): WeekLayout<Column> {
  if (layout.blocks.every((block) => block.height >= Math.max(minHeight, getPreferredHeight(block)))) return layout;
  const blocks = layout.columns.flatMap((_, columnIndex) => {
    const columnBlocks = layout.blocks
      .filter((block) => block.columnIndex === columnIndex)
      .map((block) => ({ ...block }));
    const getMinHeight = (): number => Math.min(minHeight, 1 / columnBlocks.length);
    growIntoEmptyTime(columnBlocks, layout.rows, getMinHeight);
    growIntoNeighbors(columnBlocks, getMinHeight);
    growIntoEmptyTime(columnBlocks, layout.rows, getPreferredHeight);
    return columnBlocks;
  });
  return { ...layout, blocks };
}
