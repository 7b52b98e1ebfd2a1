import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { isWebLink } from '@/domain/formats/link/encode-share-link';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { CompactText, Text } from '@/ui/Text';

import { MAX_QR_TEXT_LENGTH, QrCodeCard } from './QrCodeCard';
import { useShareLink } from './use-share-link';

export function QrCodeScreen({ navigation }: ScreenProps<'QrCode'>): ReactElement {
  const { t } = useTranslation();
  const { draft, link } = useShareLink();
  const header = <ScreenHeader exit="close" />;

  if (link === null || link.length > MAX_QR_TEXT_LENGTH) {
    return (
      <Screen header={header}>
        <EmptyState icon={QrCode} title={t('share.qrCode.tooLarge.title')} message={t('share.qrCode.tooLarge.message')}>
          <Button label={t('share.qrCode.tooLarge.action')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CompactText role="heading" variant="title" align="center">
          {draft.name}
        </CompactText>
        <CompactText variant="label" color="textSecondary" align="center">
          {t('common.classCount', { count: draft.schedule.sessions.length })}
        </CompactText>
        <QrCodeCard text={link} accessibleName={t('share.qrCode.accessibleName', { name: draft.name })} />
        <Text variant="label" color="textSecondary" align="center">
          {t(isWebLink(link) ? 'share.qrCode.webHint' : 'share.qrCode.appHint')}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingBottom: 50,
  },
});
