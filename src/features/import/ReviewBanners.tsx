import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportNotice } from '@/domain/import/notice-list';
import type { IsoDate } from '@/domain/time/date';
import { useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { useLocalizer } from '@/ui/use-localizer';

type ChoiceBannerProps = { notices: ImportNotice[]; onPress: () => void };

/** Points to what only the user can decide: which of two classes is theirs, or else whether a date is a day off. */
export function ChoiceBanner({ notices, onPress }: ChoiceBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const reason = (['overlap', 'daysOff'] as const).find((name) => notices.some((notice) => notice.reason === name));
  if (!reason) return null;
  const action = { label: t('importReview.choices.action'), onPress };
  return <Banner tone="accent" icon={ListChecks} message={t(`importReview.choices.${reason}`)} action={action} />;
}

type RepeatBannerProps = { fileEndDate: IsoDate; endDate: IsoDate | null; onPress: () => void };

/** Says that the classes of a short file repeat after `fileEndDate`, and until when. */
export function RepeatBanner({ fileEndDate, endDate, onPress }: RepeatBannerProps): ReactElement {
  const { translate, formatDate } = useLocalizer();
  const today = useToday();
  const state = endDate === null ? 'unset' : 'set';
  const date = formatDate(endDate ?? fileEndDate, 'dayMonth', today);
  return (
    <Banner
      tone="accent"
      icon={Repeat}
      message={translate(`importReview.lastDay.${state}.message`, { date })}
      action={{ label: translate(`importReview.lastDay.${state}.action`), onPress }}
    />
  );
}
