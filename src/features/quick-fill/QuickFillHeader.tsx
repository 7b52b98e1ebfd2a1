import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';
import { IconButton } from '@/ui/IconButton';
import { CompactText } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { useAnnouncement } from '@/ui/use-announcement';

type QuickFillHeaderProps = {
  subjectLabel: string | undefined;
  /** Replaces the hint, because a toast would cover the last row of cells. */
  changeMessage: string | null;
  canUndo: boolean;
  onUndo: () => void;
};

/** Takes the user's text as a prop, because `Trans` would parse an interpolated value as markup. */
function SubjectName({ label }: { label: string }): ReactElement {
  return <CompactText variant="labelBold">{label}</CompactText>;
}

export function QuickFillHeader({ subjectLabel, changeMessage, canUndo, onUndo }: QuickFillHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useAnnouncement(changeMessage);

  const hint = subjectLabel ? (
    <Trans i18nKey="quickFill.hint" components={{ subject: <SubjectName label={subjectLabel} /> }} />
  ) : (
    t('quickFill.emptyHint')
  );

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <CompactText role="heading" variant="heading" style={styles.title}>
          {t('timetables.quickFill')}
        </CompactText>
        <IconButton
          icon={Undo2}
          label={t('common.undo')}
          color={changeMessage ? 'accent' : 'text'}
          isDisabled={!canUndo}
          onPress={onUndo}
        />
        <TextButton label={t('common.done')} onPress={() => navigation.popToTop()} />
      </View>
      <CompactText variant="label" color={changeMessage ? 'accent' : 'textSecondary'} numberOfLines={1}>
        {changeMessage ?? hint}
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingBottom: 6 },
  titleRow: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 14 },
  title: { flex: 1 },
});
