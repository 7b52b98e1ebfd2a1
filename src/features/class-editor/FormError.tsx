import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/ui/Banner';

import { useFormState } from './form-store';
import { useFormTime } from './use-form-time';

export function FormError(): ReactElement | null {
  const { t } = useTranslation();
  const { range } = useFormTime();
  const saveError = useFormState((state) => state.saveError);
  const message = range && range.durationMin <= 0 ? t('classEditor.endBeforeStart') : saveError;
  return message === null ? null : <Banner message={message} />;
}
