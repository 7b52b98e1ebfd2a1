import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import Palette from 'lucide-react-native/icons/palette';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCourseDates } from '@/domain/text/course-text';
import { joinText } from '@/domain/text/join-text';
import { isOccurrenceEdit } from '@/domain/timetable/class-form/form-target';
import { isColorShared } from '@/domain/timetable/class-form/shared-fields';
import { useToday } from '@/store/hooks';
import { ColorDot } from '@/ui/ColorDot';
import { ListRow } from '@/ui/ListRow';
import { useLocalizer } from '@/ui/use-localizer';

import { useFormField, useFormState } from './form-store';
import { useFormTime } from './use-form-time';

export function DateRow(): ReactElement {
  const { translate, formatDate } = useLocalizer();
  const today = useToday();
  const openPicker = useFormState((state) => state.openPicker);
  const [date] = useFormField('date');
  return (
    <ListRow
      icon={CalendarDays}
      title={translate('classEditor.date')}
      value={formatDate(date, 'short', today)}
      onPress={() => openPicker('date')}
    />
  );
}

export function DateTimeRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocalizer();
  const today = useToday();
  const target = useFormState((state) => state.target);
  const openPicker = useFormState((state) => state.openPicker);
  const [date] = useFormField('date');
  const { range } = useFormTime();
  const isMoved = date !== target.date;
  return (
    <ListRow
      icon={Clock}
      title={t('classEditor.dateAndTime')}
      description={
        isMoved ? t('classEditor.movedFrom', { date: formatDate(target.date, 'dayShortMonth', today) }) : undefined
      }
      value={joinText([formatDate(date, 'short', today), range && formatTime(range.startMin)], ', ')}
      onPress={() => openPicker('dateAndTime')}
    />
  );
}

export function WeeksRow(): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  const term = useFormState((state) => state.target.schedule.term);
  const openPicker = useFormState((state) => state.openPicker);
  const [dateRanges] = useFormField('dateRanges');
  return (
    <ListRow
      icon={CalendarRange}
      title={localizer.translate('classEditor.weeks.title')}
      value={describeCourseDates(dateRanges, term, today, localizer)}
      onPress={() => openPicker('weeks')}
    />
  );
}

export function ColorRow(): ReactElement {
  const { t } = useTranslation();
  const subject = useFormState((state) => (isColorShared(state) ? state.target.session?.subject : undefined));
  const openPicker = useFormState((state) => state.openPicker);
  const [color] = useFormField('color');
  return (
    <ListRow
      icon={Palette}
      title={t('common.fields.color')}
      description={subject && t('classEditor.sharedColor', { subject })}
      trailing={<ColorDot color={color} size={24} />}
      onPress={() => openPicker('color')}
    />
  );
}

export function NoteRow(): ReactElement {
  const { t } = useTranslation();
  const isOccurrence = useFormState(({ target, values }) => isOccurrenceEdit(target, values.scope));
  const openPicker = useFormState((state) => state.openPicker);
  const [note] = useFormField('note');
  return (
    <ListRow
      icon={StickyNote}
      title={t(isOccurrence ? 'classEditor.dateNote' : 'common.fields.note')}
      value={note.trim() || undefined}
      onPress={() => openPicker('note')}
    />
  );
}
