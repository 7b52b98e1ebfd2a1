import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { CompactText } from './Text';
import { TextButton } from './TextButton';
import { RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { useAnnouncement } from './use-announcement';

type BannerProps = {
  message: string;
  /** A `danger` banner is announced to screen readers. */
  tone?: 'danger' | 'accent';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({
  message,
  tone = 'danger',
  icon = TriangleAlert,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.banner, onDismiss && styles.dismissible, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Icon icon={icon} color={tone} size={18} />
      <View style={styles.content}>
        <CompactText role={isError ? 'alert' : undefined} variant="labelBold" color={tone} style={styles.message}>
          {message}
        </CompactText>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={tone} size="small" isUnderlined />
          </View>
        )}
      </View>
      {onDismiss && <IconButton icon={X} label={t('common.dismiss')} color={tone} size={18} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, borderRadius: RADII.button },
  dismissible: { paddingRight: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
    marginLeft: 10,
    paddingVertical: 12,
  },
  message: { flexGrow: 1, flexBasis: 140 },
  // The touch target extends over the padding.
  action: { marginVertical: -12 },
});
