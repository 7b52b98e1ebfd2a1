import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLosses } from '@/domain/formats/backup/backup-text';
import type { Salvage } from '@/domain/formats/storage/salvage';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

import { TimetableList } from './TimetableList';

export function SalvageSummary({ data, losses }: Salvage): ReactElement {
  const localizer = useLocalizer();
  const lossSentences = data ? describeLosses(losses, localizer) : [];
  return (
    <View style={styles.summary}>
      <Text variant="label" color="textSecondary">
        {localizer.translate(data ? 'backup.recovery.message' : 'backup.recovery.nothingReadable')}
      </Text>
      {data && <TimetableList data={data} />}
      {lossSentences.length > 0 && (
        <View style={styles.losses}>
          <View style={styles.lossTitle}>
            <Icon icon={TriangleAlert} color="danger" size={16} />
            <Text role="heading" variant="labelBold" color="danger" style={styles.lossTitleText}>
              {localizer.translate('backup.recovery.lossTitle')}
            </Text>
          </View>
          {lossSentences.map((sentence) => (
            <Text key={sentence} variant="label">
              {sentence}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, marginBottom: 10 },
  losses: { gap: 4 },
  lossTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lossTitleText: { flex: 1 },
});
