import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme/use-colors';
import { useIsLargeText } from '@/ui/use-font-scale';

import { WIDGET_SIZES } from './previews/appearance';
import { getSpokenText, WIDGET_KINDS, WIDGETS } from './previews/catalog';
import type { PreviewProps } from './previews/preview-props';
import { Widget } from './previews/Widget';
import { ScaledPreview } from './ScaledPreview';

export function WidgetGallery({ preview }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t('widgetHelp.galleryTitle')}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('widgetHelp.gallerySubtitle')}
        </Text>
      </View>
      {WIDGET_KINDS.map((kind) => {
        const { size } = WIDGETS[kind];
        const name = t(`widgetHelp.catalog.${kind}.name`);
        const isRow = size === WIDGET_SIZES.small && !isLargeText;
        return (
          <View key={kind} style={[styles.card, isRow && styles.row, { backgroundColor: colors.surface }]}>
            <View style={isRow && styles.rowPicture}>
              <ScaledPreview size={size} accessibleName={`${name}: ${getSpokenText(kind, preview)}`}>
                <Widget kind={kind} preview={preview} />
              </ScaledPreview>
            </View>
            <View style={[styles.caption, isRow && styles.rowCaption]}>
              <Text variant="bodyBold">{name}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`widgetHelp.catalog.${kind}.description`)}
              </Text>
            </View>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginTop: 16 },
  card: { gap: 10, padding: 10, borderRadius: 30 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  rowPicture: { width: '50%' },
  caption: { gap: 2, paddingHorizontal: 14, paddingBottom: 8 },
  rowCaption: { flex: 1, paddingRight: 4, paddingBottom: 0 },
});
