import type { ReactElement } from 'react';

import type { GridBlock } from '@/domain/layout/week-layout';
import type { SessionDraft } from '@/domain/schedule/types';

import { ClassBlock } from './ClassBlock';

type ClassLayerProps<Session> = {
  blocks: GridBlock<Session>[];
  /** Without it the blocks are read-only. Pass a stable function, so that unchanged blocks do not re-render. */
  onPressSession?: (session: Session) => void;
  /** A cancelled class is drawn grey and struck through. */
  isCancelled?: (session: Session) => boolean;
};

export function ClassLayer<Session extends SessionDraft>({
  blocks,
  onPressSession,
  isCancelled,
}: ClassLayerProps<Session>): ReactElement[] {
  return blocks.map((block) => (
    <ClassBlock
      key={`${block.session.weekday}-${block.session.startMin}`}
      {...block}
      isCancelled={isCancelled?.(block.session) ?? false}
      onPress={onPressSession}
    />
  ));
}
