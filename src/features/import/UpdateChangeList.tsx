import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { ChangeRow } from '@/domain/import/update/session-changes';
import type { Removal, UpdatePlan } from '@/domain/import/update/update-plan';
import { type AdditionRow, describeItem } from '@/domain/import/update/update-summary';
import { Banner } from '@/ui/Banner';
import { ListRow } from '@/ui/ListRow';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

import { ReviewList } from './ReviewList';
import { UpdateChangeRow } from './UpdateChangeRow';

const ICONS = { session: CirclePlus, text: StickyNote, daysOff: TreePalm, dates: CalendarClock };

type UpdateChangeListProps = {
  header: ReactElement;
  changes: ChangeRow[];
  additions: AdditionRow[];
  plan: UpdatePlan;
  keptRemovals: Removal[];
  onChangeKept: (removal: Removal, isKept: boolean) => void;
};

function SectionHeading({ text }: { text: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" color="textSecondary" style={styles.sectionHeading}>
      {text}
    </Text>
  );
}

export function UpdateChangeList({
  header,
  changes,
  additions,
  plan,
  keptRemovals,
  onChangeKept,
}: UpdateChangeListProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const { removals, current } = plan;

  const listHeader = (
    <>
      {header}
      {changes.length > 0 && <SectionHeading text={t('update.incoming')} />}
      {changes.length + removals.length === 0 && (
        <View style={styles.sectionHeading}>
          <Banner tone="accent" icon={CircleCheck} message={t('update.upToDate')} />
        </View>
      )}
    </>
  );

  const listFooter = (
    <>
      {changes.length > 0 && removals.length + additions.length > 0 && <Divider style={styles.divider} />}
      {removals.length > 0 && <SectionHeading text={t('update.removals')} />}
      {removals.map((removal) => {
        const { title, description } = describeItem(removal, current, localizer);
        return (
          <SwitchRow
            key={removal.key}
            title={title}
            description={description}
            isOn={keptRemovals.includes(removal)}
            onChange={(isKept) => onChangeKept(removal, isKept)}
          />
        );
      })}
      {additions.length > 0 && <SectionHeading text={t('update.additions')} />}
      {additions.map(({ kind, ...row }, index) => (
        <ListRow key={index} icon={ICONS[kind]} {...row} />
      ))}
    </>
  );

  return (
    <ReviewList
      data={changes}
      renderItem={({ item }) => <UpdateChangeRow change={item} />}
      ListHeaderComponent={listHeader}
      ListFooterComponent={listFooter}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeading: { marginTop: 10 },
  divider: { marginTop: 8 },
});
