import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Candidate } from '@/domain/import/draft-review';
import { describeSlot } from '@/domain/import/draft-summary';
import { getBlockTextColor } from '@/domain/layout/color';
import { ListRow } from '@/ui/ListRow';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import { ReviewList } from './ReviewList';

type ToggleProps = { onToggle: (candidate: Candidate) => void };

const CandidateRow = memo(function CandidateRow({ candidate, onToggle }: ToggleProps & { candidate: Candidate }) {
  const colors = useColors();
  const localizer = useLocalizer();
  const { session, isSelected } = candidate;
  const boxStyle = isSelected
    ? { backgroundColor: session.color }
    : { borderWidth: 1.5, borderColor: colors.textSecondary };
  return (
    <ListRow
      role="checkbox"
      isChecked={isSelected}
      title={session.subject}
      description={describeSlot(session, localizer)}
      trailing={
        <View aria-hidden style={[styles.box, boxStyle]}>
          {isSelected && <Check color={getBlockTextColor(session.color)} size={17} strokeWidth={2.6} />}
        </View>
      }
      onPress={() => onToggle(candidate)}
    />
  );
});

export function CandidateList({ candidates, onToggle }: ToggleProps & { candidates: Candidate[] }): ReactElement {
  return (
    <ReviewList
      data={candidates}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => <CandidateRow candidate={item} onToggle={onToggle} />}
    />
  );
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.block },
});
