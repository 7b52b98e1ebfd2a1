import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { joinText } from '@/domain/text/join-text';
import { IconBadge } from '@/ui/IconBadge';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { Text } from '@/ui/Text';

import { AppVersion } from './AppVersion';
import { notices } from './licenses.generated.json';
import { type LicenseNotice, LicenseSheet } from './LicenseSheet';

const STATEMENTS = [
  { key: 'noAccount', icon: EyeOff },
  { key: 'sharing', icon: Link },
  { key: 'lockScreen', icon: Bell },
  { key: 'photos', icon: Camera },
  { key: 'backup', icon: CloudOff },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <>
      <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
        <ScreenBody>
          <View style={styles.summary}>
            <IconBadge icon={ShieldCheck} size={72} />
            <Text role="heading" variant="heading" align="center">
              {t('settings.privacy.summary')}
            </Text>
          </View>
          <View style={styles.statements}>
            {STATEMENTS.map(({ key, icon }) => (
              <ListRow
                key={key}
                isEmphasized
                icon={icon}
                title={t(`settings.privacy.${key}.title`)}
                description={t(`settings.privacy.${key}.description`)}
              />
            ))}
          </View>
          <Divider />
          <View>
            <Text role="heading" variant="caption" color="textSecondary">
              {t('settings.privacy.licenses')}
            </Text>
            {notices.map((notice) => (
              <ListRow
                key={notice.name}
                title={notice.name}
                value={joinText(notice.licenseIds)}
                onPress={() => setOpenNotice(notice)}
              />
            ))}
          </View>
          <AppVersion />
        </ScreenBody>
      </Screen>
      {openNotice && <LicenseSheet notice={openNotice} onClose={() => setOpenNotice(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 14, paddingVertical: 8 },
  statements: { gap: 4 },
});
