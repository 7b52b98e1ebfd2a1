import type { ReactElement } from 'react';

import { listSubjects } from '@/domain/layout/block-text';
import type { GridBlock } from '@/domain/layout/week-layout';

import { ClassBlock } from './ClassBlock';

type ClassLayerProps = {
  blocks: GridBlock[];
  /** What screen readers call each column, such as `Monday`. */
  columnNames: string[];
  /** Without it the blocks are read-only. */
  onPressBlock?: (block: GridBlock) => void;
};

export function ClassLayer({ blocks, columnNames, onPressBlock }: ClassLayerProps): ReactElement[] {
  return blocks.map((block) => (
    <ClassBlock
      key={`${block.left} ${block.top}`}
      block={block}
      columnName={columnNames[block.columnIndex] ?? ''}
      subjects={listSubjects(blocks)}
      onPress={onPressBlock}
    />
  ));
}
