import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { useOpenAppSettings } from '@/ui/use-open-app-settings';

import { ScannerView } from './ScannerView';
import { useCameraStatus } from './use-camera-status';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  const openAppSettings = useOpenAppSettings();
  const { status, startCamera, reportFailure } = useCameraStatus();

  return (
    <Screen header={<ScreenHeader title={t('linkImport.sources.scan.title')} />}>
      {status === 'starting' || status === 'granted' ? (
        <ScannerView
          isStarting={status === 'starting'}
          onScanLink={(text) => navigation.replace('LinkImport', { text })}
          onError={reportFailure}
        />
      ) : (
        <EmptyState
          icon={CameraOff}
          tone={status === 'failed' ? 'danger' : 'accent'}
          title={t(`linkImport.scanner.${status}.title`)}
          message={t(`linkImport.scanner.${status}.message`)}
        >
          {status === 'denied' && <Button label={t('common.openSettings')} onPress={openAppSettings} />}
          {status === 'failed' && <Button label={t('common.tryAgain')} onPress={startCamera} />}
          <Button
            label={t('linkImport.scanner.useLink')}
            variant={status === 'unavailable' ? 'primary' : 'secondary'}
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
