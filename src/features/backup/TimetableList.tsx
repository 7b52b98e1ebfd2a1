import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeTimetable, getTimetableTitle } from '@/domain/text/timetable-text';
import type { AppData } from '@/domain/timetable/app-data';
import { ColorDot } from '@/ui/ColorDot';
import { ListRow } from '@/ui/ListRow';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

const MAX_DOT_COUNT = 4;

/** The timetables that a backup or a recovery copy holds. */
export function TimetableList({ data }: { data: AppData }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {data.timetables.map((timetable) => {
        const sessions = timetable.schedule.sessions;
        const classColors = [...new Set(sessions.map(({ color }) => color))].slice(0, MAX_DOT_COUNT);
        return (
          <ListRow
            key={timetable.id}
            isEmphasized
            title={getTimetableTitle(timetable)}
            description={describeTimetable(timetable, t)}
            trailing={
              <View style={styles.dots}>
                {classColors.map((color) => (
                  <ColorDot key={color} color={color} size={10} />
                ))}
              </View>
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 5, borderRadius: RADII.card, overflow: 'hidden' },
  dots: { flexDirection: 'row', gap: 3 },
});
