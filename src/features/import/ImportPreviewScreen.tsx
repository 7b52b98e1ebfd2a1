import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { FilePreview } from './FilePreview';
import { LinkPreview } from './LinkPreview';

export function ImportPreviewScreen({ route }: ScreenProps<'ImportPreview'>): ReactElement {
  const { source, draft, notices } = route.params;
  return source === 'file' ? <FilePreview draft={draft} notices={notices} /> : <LinkPreview draft={draft} />;
}
