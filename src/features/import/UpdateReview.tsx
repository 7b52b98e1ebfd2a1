import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { keepRemovals, planUpdate, type Removal, type UpdatePlan } from '@/domain/import/update/update-plan';
import { summarizeUpdate } from '@/domain/import/update/update-summary';
import { listUpdateTargets, type UpdateTarget } from '@/domain/import/update/update-targets';
import { joinText } from '@/domain/text/join-text';
import { getFullTitle, getTimetableTitle } from '@/domain/text/timetable-text';
import type { AppData, Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import { mergeSchedules } from '@/domain/timetable/merge/merge-schedules';
import { useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { ScrollingFooter, useCanFitTallFooter } from '@/ui/screen/ScrollingFooter';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { CompactText } from '@/ui/Text';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';
import { DraftWeek } from '@/ui/week-grid/DraftWeek';

import { UpdateChangeList } from './UpdateChangeList';

type UpdateReviewProps = {
  data: AppData;
  draft: TimetableDraft;
  onReplace: (plan: UpdatePlan, keptRemovals: Removal[]) => void;
  onKeepBoth: () => void;
};

/** Adds the term name when two of `targets` have the same title. */
function getTargetLabel(timetable: Timetable, targets: UpdateTarget[]): string {
  const title = getTimetableTitle(timetable);
  const isUnique = targets.filter((target) => getTimetableTitle(target.timetable) === title).length === 1;
  return isUnique ? title : getFullTitle(timetable);
}

/** Shows what `draft` would change in a stored timetable. `data` has at least one that can be updated. */
export function UpdateReview({ data, draft, onReplace, onKeepBoth }: UpdateReviewProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const colors = useColors();
  const canFitHeading = useCanFitTallFooter();
  const today = useToday();
  const [targetIndex, setTargetIndex] = useState(0);
  const [tab, setTab] = useState<'changes' | 'week'>('changes');
  const [keepChoices, setKeepChoices] = useState<Record<string, boolean>>({});

  const targets = listUpdateTargets(data, draft);
  const { timetable, isSimilar } = targets[targetIndex]!;
  const title = getTimetableTitle(timetable);
  const plan = planUpdate(timetable, draft);
  const summary = summarizeUpdate(plan, today, localizer);
  const keptRemovals = plan.removals.filter(({ key, isKeptByDefault }) => keepChoices[key] ?? isKeptByDefault);
  const changeCount = summary.changes.length + plan.removals.length - keptRemovals.length;

  function selectTarget(index: number): void {
    setTargetIndex(index);
    setKeepChoices({});
  }

  const replaceProps = {
    label: t(changeCount > 0 ? 'update.replace' : 'update.open', { title }),
    onPress: () => onReplace(plan, keptRemovals),
  };
  const keepBothProps = { label: t('update.keepBoth'), onPress: onKeepBoth };
  // When only the name matches, the link is more likely another child's than a newer version.
  const footer = (
    <ScrollingFooter>
      <View style={styles.buttons}>
        <Button {...(isSimilar ? replaceProps : keepBothProps)} />
        <Button {...(isSimilar ? keepBothProps : replaceProps)} variant="text" />
      </View>
    </ScrollingFooter>
  );

  const tabs = (
    <SegmentedControl
      accessibleName={t('update.tabs')}
      options={(['changes', 'week'] as const).map((value) => ({ value, label: t(`update.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );
  const heading = (
    <View style={styles.heading}>
      <View>
        <CompactText role="heading" variant="title" numberOfLines={2}>
          {title}
        </CompactText>
        <CompactText variant="caption" color="textSecondary">
          {joinText([
            timetable.label && timetable.name,
            changeCount > 0 ? t('update.changeCount', { count: changeCount }) : t('update.noChanges'),
          ])}
        </CompactText>
      </View>
      {targets.length > 1 && (
        <ChipGroup label={t('update.target')} layout="scroll">
          {targets.map((target, index) => (
            <Chip
              key={target.timetable.id}
              label={getTargetLabel(target.timetable, targets)}
              isSelected={index === targetIndex}
              onPress={() => selectTarget(index)}
            />
          ))}
        </ChipGroup>
      )}
      {tabs}
      {!isSimilar && tab === 'changes' && <Banner tone="accent" icon={Users} message={t('update.dissimilar')} />}
    </View>
  );

  return (
    <Screen header={<ScreenHeader title={t('update.title')} />} footer={footer}>
      <View style={[styles.content, { borderColor: colors.line }]}>
        {tab === 'changes' ? (
          <UpdateChangeList
            {...summary}
            header={heading}
            plan={plan}
            keptRemovals={keptRemovals}
            onChangeKept={({ key }, isKept) => setKeepChoices({ ...keepChoices, [key]: isKept })}
          />
        ) : (
          <>
            <View style={styles.weekHeading}>{canFitHeading ? heading : tabs}</View>
            <DraftWeek
              draft={{ name: draft.name, schedule: mergeSchedules(keepRemovals(plan, keptRemovals)) }}
              today={today}
            />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, borderBottomWidth: StyleSheet.hairlineWidth },
  heading: { gap: 12, paddingBottom: 6 },
  weekHeading: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: PAGE_MARGIN },
  // The text button has no fill, so its own padding serves as the footer's.
  buttons: { gap: 2, marginBottom: -8 },
});
