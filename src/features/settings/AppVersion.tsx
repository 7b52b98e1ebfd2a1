import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/platform/adapters-context';
import { AppIcon } from '@/ui/AppIcon';
import { Text } from '@/ui/Text';

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useAdapters();
  return (
    <View style={styles.container}>
      <AppIcon size={48} />
      <Text variant="caption" color="textSecondary">
        {t('common.appName')} {deviceInfo.getAppVersion()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, marginTop: 14 },
});
