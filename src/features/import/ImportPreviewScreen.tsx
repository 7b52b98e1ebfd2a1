import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { FilePreview } from './FilePreview';

export function ImportPreviewScreen({ route }: ScreenProps<'ImportPreview'>): ReactElement {
  return <FilePreview {...route.params} />;
}
