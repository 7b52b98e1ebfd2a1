import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useEffect } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppNavigation } from '@/navigation/routes';
import { IconButton } from '@/ui/IconButton';
import { CompactText } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { useAnnouncement } from '@/ui/use-announcement';

import type { HistoryStore } from './use-edit-history';

const MESSAGE_DURATION_MS = 2500;

type HintProps = { subjectLabel: string | undefined; historyStore: HistoryStore };

/** Takes the user's text as a prop, because `Trans` would parse an interpolated value as markup. */
function SubjectName({ label }: { label: string }): ReactElement {
  return <CompactText variant="labelBold">{label}</CompactText>;
}

/** The message of an edit replaces the hint for a moment, because a toast would cover the last row of cells. */
function Hint({ subjectLabel, historyStore }: HintProps): ReactElement {
  const { t } = useTranslation();
  const recentEntry = useStore(historyStore, (state) => state.recentEntry);
  useAnnouncement(recentEntry?.message);

  useEffect(() => {
    if (!recentEntry) return;
    const timer = setTimeout(() => historyStore.setState({ recentEntry: null }), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [recentEntry, historyStore]);

  const hint = subjectLabel ? (
    <Trans i18nKey="quickFill.hint" components={{ subject: <SubjectName label={subjectLabel} /> }} />
  ) : (
    t('quickFill.emptyHint')
  );
  return (
    <CompactText variant="label" color={recentEntry ? 'accent' : 'textSecondary'} numberOfLines={1}>
      {recentEntry?.message ?? hint}
    </CompactText>
  );
}

export function QuickFillHeader({
  subjectLabel,
  historyStore,
  onUndo,
}: HintProps & { onUndo: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canUndo = useStore(historyStore, ({ entries }) => entries.length > 0);
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <CompactText role="heading" variant="heading" style={styles.title}>
          {t('timetables.quickFill')}
        </CompactText>
        <IconButton
          icon={Undo2}
          label={t('common.undo')}
          color={canUndo ? 'accent' : 'text'}
          isDisabled={!canUndo}
          onPress={onUndo}
        />
        <TextButton label={t('common.done')} onPress={() => navigation.popToTop()} />
      </View>
      <Hint subjectLabel={subjectLabel} historyStore={historyStore} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingBottom: 6 },
  titleRow: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 14 },
  title: { flex: 1 },
});
