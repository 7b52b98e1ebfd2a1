import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/use-announcement';
import { useIsLargeText } from '@/ui/use-font-scale';

import { StepBackGuard } from './StepBackGuard';

type QuestionScreenProps = PropsWithChildren<{
  title: string;
  message: string;
  /** Why the answer cannot be used. */
  errorMessage?: string | null;
  isAnswered?: boolean;
  hasUnsavedChanges?: boolean;
  onContinue: () => void;
  onBack?: () => void;
}>;

export function QuestionScreen({
  title,
  message,
  errorMessage = null,
  isAnswered = true,
  hasUnsavedChanges,
  onContinue,
  onBack,
  children,
}: QuestionScreenProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // The steps share one route, so a screen reader would not notice the next one.
  useAnnouncement(title);

  const footer = (
    <ScreenFooter>
      {errorMessage !== null && <Banner message={errorMessage} />}
      <Button
        label={t('spreadsheetImport.continue')}
        isDisabled={!isAnswered || errorMessage !== null}
        onPress={onContinue}
      />
    </ScreenFooter>
  );
  return (
    <>
      <Screen header={<ScreenHeader title={t('timetables.import')} />} footer={footer}>
        <ScreenBody>
          <View style={styles.heading}>
            <Text role="heading" variant={isLargeText ? 'bodyBold' : 'title'}>
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </View>
          {children}
        </ScreenBody>
      </Screen>
      <StepBackGuard onBack={onBack} hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, marginBottom: 8 },
});
