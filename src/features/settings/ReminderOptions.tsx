import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EVENING_MINUTE } from '@/domain/reminders/evening-reminders';
import { LEAD_MINUTES, type Settings } from '@/domain/timetable/settings';
import { updateSettings } from '@/domain/timetable/settings-edits';
import { useAppState, useAppStore } from '@/store/hooks';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

import { ReminderStatusRow } from './ReminderStatusRow';

export function ReminderOptions(): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useAppStore();
  const { formatDuration, formatTime } = useLocalizer();
  const settings = useAppState((state) => state.data.settings);
  const leadOptions = LEAD_MINUTES.map((value) =>
    value === 0
      ? { value, label: t('settings.off') }
      : { value, label: String(value), accessibleName: formatDuration(value) },
  );

  function saveSettings(changes: Partial<Settings>): void {
    applyEdit((data) => updateSettings(data, changes));
  }

  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary">
        {t('settings.leadTime')}
      </Text>
      <SegmentedControl
        accessibleName={t('settings.leadTime')}
        options={leadOptions}
        value={settings.leadMin}
        onChange={(leadMin) => saveSettings({ leadMin })}
      />
      <View>
        <ReminderStatusRow />
        {settings.leadMin > 0 && (
          <SwitchRow
            icon={Sunrise}
            title={t('settings.firstClassOnly')}
            isOn={settings.reminderScope === 'firstClass'}
            onChange={(isOn) => saveSettings({ reminderScope: isOn ? 'firstClass' : 'everyClass' })}
          />
        )}
        <SwitchRow
          icon={Moon}
          title={t('settings.eveningSummary.title')}
          description={t('settings.eveningSummary.description', { time: formatTime(EVENING_MINUTE) })}
          isOn={settings.hasEveningSummary}
          onChange={(hasEveningSummary) => saveSettings({ hasEveningSummary })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
