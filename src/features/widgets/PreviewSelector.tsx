import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SampleTime } from '@/domain/widgets/previews';
import { Chip } from '@/ui/Chip';
import { ChipScroller } from '@/ui/ChipScroller';
import { CompactText } from '@/ui/Text';
import { PAGE_MARGIN } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

export type PreviewName = 'now' | SampleTime['phase'];

type PreviewSelectorProps = { names: PreviewName[]; value: PreviewName; onChange: (name: PreviewName) => void };

export function PreviewSelector({ names, value, onChange }: PreviewSelectorProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.bar, { borderColor: colors.line }]}>
      <View style={styles.content}>
        <ChipScroller>
          <CompactText variant="captionBold" color="textSecondary" style={styles.label}>
            {t('widgetHelp.previewLabel')}
          </CompactText>
          <View role="radiogroup" aria-label={t('widgetHelp.previewSelector')} style={styles.chips}>
            {names.map((name) => (
              <Chip
                key={name}
                label={t(`widgetHelp.previews.${name}`)}
                isSelected={name === value}
                onPress={() => onChange(name)}
              />
            ))}
          </View>
        </ChipScroller>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  // Wide enough for every chip on a tablet.
  content: { width: '100%', maxWidth: 640, alignSelf: 'center', paddingVertical: 8, paddingHorizontal: PAGE_MARGIN },
  label: { alignSelf: 'center', marginLeft: 3, marginRight: 8 },
  chips: { flexDirection: 'row' },
});
