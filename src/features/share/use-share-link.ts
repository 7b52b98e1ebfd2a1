import { encodeShareLink } from '@/domain/formats/link/encode-share-link';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { useAdapters } from '@/platform/adapters-context';
import { useActiveTimetable } from '@/store/hooks';

/** Returns the active timetable and its link, which is null when the timetable exceeds the link limits. */
export function useShareLink(): { draft: TimetableDraft; link: string | null } {
  const { shareBaseUrl } = useAdapters();
  const draft = useActiveTimetable();
  const result = encodeShareLink(draft, shareBaseUrl);
  return { draft, link: result.ok ? result.value : null };
}
