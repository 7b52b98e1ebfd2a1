import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getOtherRotationWeek } from '@/domain/schedule/rotation';
import type { SessionDraft } from '@/domain/schedule/types';
import { countRemovedSessions, type RotationSetup } from '@/domain/timetable/periods/rotation-edits';
import { ROTATION_WEEKS, type RotationWeek } from '@/domain/timetable/schemas';
import { Banner } from '@/ui/Banner';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { WeekSelector } from '@/ui/WeekSelector';

import { KeepWeekDialog } from './KeepWeekDialog';

type RotationFieldsProps = { setup: RotationSetup; sessions: SessionDraft[]; onChange: (setup: RotationSetup) => void };

export function RotationFields({ setup, sessions, onChange }: RotationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const removedCount = setup.isEnabled ? 0 : countRemovedSessions(sessions, setup.keptWeek);

  function setEnabled(isEnabled: boolean): void {
    if (!isEnabled && sessions.some(({ rotationWeek }) => rotationWeek !== null)) setIsDialogOpen(true);
    else onChange({ ...setup, isEnabled });
  }

  function keepWeek(keptWeek: RotationWeek): void {
    onChange({ ...setup, isEnabled: false, keptWeek });
    setIsDialogOpen(false);
  }

  return (
    <View style={styles.fields}>
      <SwitchRow
        title={t('periods.rotation.title')}
        description={t('periods.rotation.description')}
        isOn={setup.isEnabled}
        onChange={setEnabled}
      />
      {setup.isEnabled && (
        <>
          <Text aria-hidden variant="caption" color="textSecondary">
            {t('periods.rotation.currentWeek')}
          </Text>
          <WeekSelector
            accessibleName={t('periods.rotation.currentWeek')}
            weeks={ROTATION_WEEKS}
            value={setup.currentWeek}
            onChange={(currentWeek) => onChange({ ...setup, currentWeek })}
          />
          <SwitchRow
            title={t('periods.rotation.pause')}
            description={t('periods.rotation.pauseDescription')}
            isOn={setup.pausesOverBreaks}
            onChange={(pausesOverBreaks) => onChange({ ...setup, pausesOverBreaks })}
          />
        </>
      )}
      {removedCount > 0 && (
        <Banner
          message={t('periods.rotation.removal', { count: removedCount, letter: getOtherRotationWeek(setup.keptWeek) })}
        />
      )}
      {isDialogOpen && <KeepWeekDialog sessions={sessions} onKeep={keepWeek} onCancel={() => setIsDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
});
