import type { ReactElement } from 'react';

import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

type GridImportProps = { fileName: string | null; text: string };

// SKELETON
export function GridImport({ fileName }: GridImportProps): ReactElement {
  return <Screen header={<ScreenHeader title={fileName ?? undefined} />} />;
}
