import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';

import type { WallpaperPhoto } from './use-wallpaper-photo';

export function PhotoPanel({ photo }: { photo: WallpaperPhoto }): ReactElement {
  const { t } = useTranslation();
  const surfaceStyle = { backgroundColor: useColors().surface };

  if (photo.source === null)
    return (
      <Touchable
        aria-label={t('wallpaper.photo.choose')}
        onPress={photo.pickPhoto}
        style={[styles.chooser, surfaceStyle]}
      >
        <IconBadge icon={ImagePlus} size={52} />
        <View style={styles.chooserText}>
          <CompactText variant="bodyBold">{t('wallpaper.photo.choose')}</CompactText>
          <CompactText variant="caption" color="textSecondary">
            {t('wallpaper.photo.hint')}
          </CompactText>
        </View>
      </Touchable>
    );

  const actions = [
    { icon: Images, label: t('wallpaper.photo.replace'), color: 'text', onPress: photo.pickPhoto },
    { icon: Crop, label: t('wallpaper.photo.crop'), color: 'text', onPress: photo.recropPhoto },
    { icon: Trash, label: t('wallpaper.photo.remove'), color: 'danger', onPress: photo.removePhoto },
  ] as const;
  return (
    <View style={styles.row}>
      <Image aria-hidden source={{ uri: photo.source }} style={styles.thumbnail} />
      {actions.map(({ icon, label, color, onPress }) => (
        <Touchable key={label} onPress={onPress} style={[styles.action, surfaceStyle]}>
          <Icon icon={icon} color={color} />
          <CompactText variant="captionBold" color={color}>
            {label}
          </CompactText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: RADII.card,
  },
  chooserText: { flex: 1, gap: 2 },
  row: { height: 92, flexDirection: 'row', gap: 8 },
  thumbnail: { flex: 0.7, height: '100%', borderRadius: RADII.card },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, borderRadius: RADII.card },
});
