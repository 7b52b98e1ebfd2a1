import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';

import { type notices, terms } from './licenses.generated.json';

export type LicenseNotice = (typeof notices)[number];

const termsByLicenseId: Record<string, string> = terms;

export function LicenseSheet({ notice, onClose }: { notice: LicenseNotice; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);
  return (
    <Sheet
      ref={sheetRef}
      title={notice.name}
      footer={<Button variant="secondary" label={t('common.close')} onPress={() => sheetRef.current?.close()} />}
      onClose={onClose}
    >
      <Text variant="label">{notice.copyright}</Text>
      <Text selectable variant="label">
        {t('settings.privacy.source', { address: notice.source })}
      </Text>
      {notice.licenseIds.map((licenseId) => (
        <View key={licenseId}>
          <Text variant="caption" color="textSecondary">
            {termsByLicenseId[licenseId]}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}
