import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getPresetKey,
  getPresetLabel,
  isSamePreset,
  type SubjectPreset,
} from '@/domain/timetable/quick-fill/subject-presets';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { TextButton } from '@/ui/TextButton';
import { PAGE_MARGIN } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useScaledWidth } from '@/ui/use-scaled-width';

/** The width, at the default text size, that both actions need to share a line with their icons. */
const MIN_WIDTH_FOR_ICONS = 300;

type SubjectBarProps = {
  presets: SubjectPreset[];
  selectedPreset: SubjectPreset | undefined;
  showsWeekend: boolean;
  onSelect: (preset: SubjectPreset) => void;
  onAdd: () => void;
  onEdit: () => void;
  /** Absent while the columns are rotation days. */
  onToggleWeekend?: () => void;
};

export function SubjectBar({
  presets,
  selectedPreset,
  showsWeekend,
  onSelect,
  onAdd,
  onEdit,
  onToggleWeekend,
}: SubjectBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const showsIcons = useScaledWidth() >= MIN_WIDTH_FOR_ICONS;
  const weekendIcon = showsWeekend ? CalendarMinus : CalendarPlus;
  return (
    <View style={[styles.bar, { borderColor: colors.line }]}>
      <ChipGroup layout="scroll">
        <Chip
          role="button"
          icon={Plus}
          label={t('quickFill.addChip')}
          accessibleName={t('quickFill.add.title')}
          onPress={onAdd}
        />
        {presets.map((preset) => (
          <Chip
            key={getPresetKey(preset)}
            label={getPresetLabel(preset, presets)}
            dotColor={preset.color}
            isSelected={selectedPreset !== undefined && isSamePreset(preset, selectedPreset)}
            onPress={() => onSelect(preset)}
          />
        ))}
      </ChipGroup>
      <View style={styles.actions}>
        {selectedPreset && (
          <TextButton
            size="small"
            icon={showsIcons ? Pencil : undefined}
            label={t('quickFill.edit.title')}
            onPress={onEdit}
          />
        )}
        {onToggleWeekend && (
          <TextButton
            size="small"
            icon={showsIcons ? weekendIcon : undefined}
            label={t(showsWeekend ? 'quickFill.hideWeekend' : 'quickFill.showWeekend')}
            onPress={onToggleWeekend}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 8, paddingHorizontal: PAGE_MARGIN, borderTopWidth: StyleSheet.hairlineWidth },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
