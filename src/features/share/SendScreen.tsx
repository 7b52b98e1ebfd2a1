import ImageIcon from 'lucide-react-native/icons/image';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { ScrollingFooter, useCanFitTallFooter } from '@/ui/screen/ScrollingFooter';
import { Text } from '@/ui/Text';

import { LinkRow } from './LinkRow';
import { TimetableCard } from './TimetableCard';
import { useShareLink } from './use-share-link';

export function SendScreen({ navigation }: ScreenProps<'Send'>): ReactElement {
  const { t } = useTranslation();
  const { draft, link } = useShareLink();
  const canFitFooter = useCanFitTallFooter();
  const header = <ScreenHeader title={t('share.title')} />;

  if (draft.schedule.sessions.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={Send} title={t('share.empty.title')} message={t('share.empty.message')}>
          <Button label={t('common.addClass')} onPress={() => navigation.navigate('ClassEditor')} />
        </EmptyState>
      </Screen>
    );
  }

  const choices = (
    <>
      {link === null && <Banner message={t('share.link.tooLarge')} />}
      <View>
        {link !== null && (
          <>
            <LinkRow link={link} />
            <ListRow
              isEmphasized
              icon={QrCode}
              title={t('share.qrCode.title')}
              description={t('share.qrCode.description')}
              onPress={() => navigation.navigate('QrCode')}
            />
          </>
        )}
        <ListRow
          isEmphasized
          icon={ImageIcon}
          title={t('share.image.title')}
          description={t('share.image.description')}
          onPress={() => navigation.navigate('ShareImage')}
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('share.privacy')}
      </Text>
    </>
  );
  if (!canFitFooter) {
    return (
      <Screen header={header}>
        <ScreenBody>
          <Text role="heading" variant="caption" color="textSecondary">
            {draft.name}
          </Text>
          {choices}
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ScrollingFooter>{choices}</ScrollingFooter>}>
      <TimetableCard draft={draft} />
    </Screen>
  );
}
