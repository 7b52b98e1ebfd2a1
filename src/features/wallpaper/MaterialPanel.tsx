import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONFIG_RANGES, GLASS_TYPES, MATERIALS } from '@/domain/wallpaper/config';
import { Chip } from '@/ui/Chip';
import { Slider } from '@/ui/Slider';
import { CHIP_INSET } from '@/ui/theme/tokens';

import type { ConfigEditor } from './use-wallpaper-config';

export function MaterialPanel({ editor }: { editor: ConfigEditor }): ReactElement {
  const { t } = useTranslation();
  const { config, previewChanges, commitChanges } = editor;
  const isGlass = config.material === 'glass';
  return (
    <>
      <View style={styles.choices}>
        <View role="radiogroup" aria-label={t('wallpaper.tabs.material')} style={styles.group}>
          {MATERIALS.map((material) => (
            <Chip
              key={material}
              label={t(`wallpaper.material.${material}`)}
              isSelected={material === config.material}
              onPress={() => commitChanges({ material })}
            />
          ))}
        </View>
        {isGlass && (
          <View role="radiogroup" aria-label={t('wallpaper.material.glassType')} style={styles.group}>
            {GLASS_TYPES.map((glassType) => (
              <Chip
                key={glassType}
                label={t(`wallpaper.material.${glassType}`)}
                isSelected={glassType === config.glassType}
                onPress={() => commitChanges({ glassType })}
              />
            ))}
          </View>
        )}
      </View>
      {(['strength', 'detail'] as const).map((field) => (
        <Slider
          key={field}
          {...CONFIG_RANGES[field]}
          label={t(`wallpaper.material.${field}`)}
          value={config[field]}
          isDisabled={!isGlass}
          onPreview={(value) => previewChanges({ [field]: value })}
          onCommit={(value) => commitChanges({ [field]: value })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -CHIP_INSET },
  group: { flexDirection: 'row' },
});
