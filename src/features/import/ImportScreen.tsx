import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSpreadsheetText } from '@/domain/import/pasted-text';
import type { ScreenProps } from '@/navigation/routes';
import { useAdapters } from '@/platform/adapters-context';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { TextField } from '@/ui/TextField';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { usePickFile } from '@/ui/use-pick-file';

import { SourceCard } from './SourceCard';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const showToast = useShowToast();
  const filePicker = usePickFile();
  const [fieldText, setFieldText] = useState('');

  function importText(text: string): void {
    if (isSpreadsheetText(text)) navigation.navigate('FileImport', { fileName: null, text });
    else navigation.navigate('LinkImport', { text });
  }

  async function importClipboard(): Promise<void> {
    const text = await clipboard.readText().catch(() => null);
    if (text === null) return showToast({ message: t('linkImport.paste.clipboardFailed') });
    if (text.trim() === '') return showToast({ message: t('linkImport.paste.emptyClipboard') });
    importText(text);
  }

  async function importFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (file) navigation.navigate('FileImport', file);
  }

  const footer = fieldText.trim() !== '' && (
    <ScreenFooter>
      <Button label={t('linkImport.continue')} onPress={() => importText(fieldText)} />
    </ScreenFooter>
  );
  return (
    <Screen header={<ScreenHeader title={t('linkImport.title')} />} footer={footer}>
      <ScreenBody>
        <SourceCard source="scan" icon={ScanLine} onPress={() => navigation.navigate('Scanner')} />
        <SourceCard source="file" icon={FileUp} isBusy={filePicker.isBusy} onPress={importFile} />
        {filePicker.errorMessage !== null && (
          <Banner message={filePicker.errorMessage} onDismiss={filePicker.clearError} />
        )}
        <SourceCard source="paste" icon={ClipboardPaste} onPress={importClipboard} />
        <View style={styles.field}>
          <TextField
            multiline
            autoCapitalize="none"
            label={t('linkImport.paste.label')}
            placeholder={t('linkImport.paste.placeholder')}
            value={fieldText}
            onChangeText={setFieldText}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 12 },
});
