import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { decodeShareLink } from '@/domain/formats/link/decode-share-link';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { LinkPreview } from './LinkPreview';

export function LinkImportScreen({ navigation, route }: ScreenProps<'LinkImport'>): ReactElement {
  const { t } = useTranslation();
  const { text } = route.params;
  const result = decodeShareLink(text);
  if (result.ok) return <LinkPreview draft={result.value} />;

  return (
    <Screen header={<ScreenHeader title={t('linkImport.preview.title')} />}>
      <EmptyState
        tone="danger"
        icon={Unlink}
        title={t('linkImport.badLink.title')}
        message={t(`linkImport.badLink.${result.error}`)}
      >
        <Button label={t('linkImport.badLink.action')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
