import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExamplePart } from '@/domain/import/spreadsheet/questions';
import { PART_ROLES, type PartRole } from '@/domain/import/spreadsheet/values/cell-part';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import { summarizeTexts } from './summarize-texts';

type ExampleCellProps = {
  parts: readonly ExamplePart[];
  partRoles: Record<string, PartRole>;
  onSelectRole: (key: string, role: PartRole) => void;
};

/** One cell of the user's table, with a choice of roles for each part that has none. */
export function ExampleCell({ parts, partRoles, onSelectRole }: ExampleCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.card, { borderColor: colors.line }]}>
      <View style={[styles.cell, { backgroundColor: colors.accentSurface }]}>
        {parts.map(({ key, writtenText, role }) => (
          <View key={key} accessible style={styles.part}>
            <Text variant="bodyBold" style={styles.partText}>
              {summarizeTexts([writtenText])}
            </Text>
            <Text variant="captionBold" color="accent">
              {t(`spreadsheetImport.roles.${role ?? partRoles[key] ?? 'unknown'}`)}
            </Text>
          </View>
        ))}
      </View>
      {parts
        .filter(({ role }) => role === null)
        .map(({ key, text, otherTexts }) => (
          <View key={key} style={styles.choice}>
            <ChipGroup label={t('spreadsheetImport.parts.question', { text: summarizeTexts([text]) })}>
              {PART_ROLES.map((role) => (
                <Chip
                  key={role}
                  label={t(`spreadsheetImport.roles.${role}`)}
                  isSelected={partRoles[key] === role}
                  onPress={() => onSelectRole(key, role)}
                />
              ))}
            </ChipGroup>
            {otherTexts.length > 0 && (
              <Text variant="caption" color="textSecondary">
                {t('spreadsheetImport.parts.others', { texts: summarizeTexts(otherTexts) })}
              </Text>
            )}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingBottom: 14, borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  cell: { gap: 4, padding: 14 },
  part: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  partText: { flexShrink: 1 },
  choice: { gap: 4, paddingHorizontal: 14 },
});
