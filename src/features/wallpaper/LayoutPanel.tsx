import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LAYOUT_CHOICES } from '@/domain/wallpaper/config';
import type { WallpaperPlan } from '@/domain/wallpaper/wallpaper-plan';
import { SwitchRow } from '@/ui/SwitchRow';
import { WeekSelector } from '@/ui/WeekSelector';

import { OptionTile } from './OptionTile';
import type { ConfigEditor } from './use-wallpaper-config';

const LAYOUT_ICONS = { auto: Sparkles, grid: LayoutGrid, list: List };

type LayoutPanelProps = {
  editor: ConfigEditor;
  plan: WallpaperPlan;
  onChooseWeek: (rotationIndex: number | null) => void;
};

export function LayoutPanel({ editor: { config, commitChanges }, plan, onChooseWeek }: LayoutPanelProps): ReactElement {
  const { t } = useTranslation();
  const { schedule } = plan.input.timetable;
  const hasWeeks = plan.input.pages[0]!.rotationIndex !== null;
  return (
    <View style={styles.panel}>
      <View role="radiogroup" aria-label={t('wallpaper.tabs.layout')} style={styles.tiles}>
        {LAYOUT_CHOICES.map((layout) => (
          <OptionTile
            key={layout}
            icon={LAYOUT_ICONS[layout]}
            label={t(`wallpaper.layout.${layout}`)}
            isSelected={layout === config.layout}
            onPress={() => commitChanges({ layout })}
          />
        ))}
      </View>
      {hasWeeks && (
        <WeekSelector
          schedule={schedule}
          accessibleName={t('shareImage.week')}
          value={plan.rotationIndex}
          onChange={onChooseWeek}
          everyWeekLabel={t('shareImage.allWeeks')}
        />
      )}
      <View style={styles.switches}>
        {(['showsTimes', 'showsLocations'] as const).map((field) => (
          <View key={field} style={styles.switch}>
            <SwitchRow
              title={t(`wallpaper.layout.${field}`)}
              isOn={config[field]}
              onChange={(isOn) => commitChanges({ [field]: isOn })}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  tiles: { flexDirection: 'row', gap: 6 },
  switches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28 },
  switch: { flexGrow: 1 },
});
