import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTimestamp } from '@/domain/formats/backup/backup-text';
import type { RecoveryCopy } from '@/store/recovery-copies';
import { Banner } from '@/ui/Banner';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

type RecoveryListProps = {
  copies: RecoveryCopy[] | null;
  onRetry: () => void;
  onOpenCopy: (copy: RecoveryCopy) => void;
};

export function RecoveryList({ copies, onRetry, onOpenCopy }: RecoveryListProps): ReactElement | null {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  if (!copies)
    return (
      <Banner message={t('backup.recovery.listFailed')} action={{ label: t('common.tryAgain'), onPress: onRetry }} />
    );
  if (copies.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="bodyBold">
        {t('backup.recovery.listTitle')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('backup.recovery.listMessage')}
      </Text>
      {copies.map((copy) => (
        <ListRow
          key={copy.createdAt}
          icon={LifeBuoy}
          title={copy.createdAt === null ? t('backup.recovery.current') : formatTimestamp(copy.createdAt, localizer)}
          onPress={() => onOpenCopy(copy)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, marginTop: 12 },
});
