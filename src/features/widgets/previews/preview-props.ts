import type { WidgetPreview } from '@/domain/widgets/previews';

export type PreviewProps = { preview: WidgetPreview };
