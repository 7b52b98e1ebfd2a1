import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyReminderChoice } from '@/domain/reminders/reminder-settings';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import { useAppState, useAppStore } from '@/store/hooks';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

export function RemindedTimetableList(): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useAppStore();
  const timetables = useAppState((state) => state.data.timetables);
  const remindTimetableIds = useAppState((state) => state.data.settings.remindTimetableIds);

  return (
    <View role="group" aria-label={t('settings.remindAbout')}>
      <Text variant="caption" color="textSecondary">
        {t('settings.remindAbout')}
      </Text>
      {timetables.map((timetable) => (
        <SwitchRow
          key={timetable.id}
          title={getTimetableTitle(timetable)}
          description={timetable.label === null ? t(`timetables.${timetable.kind}`) : timetable.name}
          isOn={remindTimetableIds.includes(timetable.id)}
          onChange={(isOn) => applyEdit((data) => applyReminderChoice(data, timetable.id, isOn))}
        />
      ))}
    </View>
  );
}
