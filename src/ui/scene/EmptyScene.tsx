import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

type EmptySceneProps = { icon: LucideIcon; message: string; hasClasses: boolean; onAddClass: () => void };

/** Stands in for a picture with nothing to draw. With `hasClasses`, the timetable has classes but none that repeats. */
export function EmptyScene({ icon, message, hasClasses, onAddClass }: EmptySceneProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={t(hasClasses ? 'shareImage.noRepeatingClasses.title' : 'common.noClassesYet')}
      message={hasClasses ? t('shareImage.noRepeatingClasses.message') : message}
    >
      <Button label={t('common.addClass')} onPress={onAddClass} />
    </EmptyState>
  );
}
