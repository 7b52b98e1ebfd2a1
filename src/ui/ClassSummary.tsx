import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';

type ClassSummaryProps = PropsWithChildren<{
  /** A line above `title`. */
  overline?: string;
  title: string;
  color: string | null;
  isStruckThrough: boolean;
}>;

/** The colour bar and the text of a class, as two children of a row. `children` are the lines below `title`. */
export function ClassSummary({ overline, title, color, isStruckThrough, children }: ClassSummaryProps): ReactElement {
  const colors = useColors();
  return (
    <>
      <View style={[styles.colorBar, { backgroundColor: color && !isStruckThrough ? color : colors.line }]} />
      <View style={styles.text}>
        {overline !== undefined && <Text variant="caption">{overline}</Text>}
        <Text
          variant="bodyBold"
          color={isStruckThrough ? 'textSecondary' : 'text'}
          style={isStruckThrough && styles.struckThrough}
        >
          {title}
        </Text>
        {children}
      </View>
    </>
  );
}

/** A detail that no longer applies. */
export function ReplacedText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={[styles.struckThrough, styles.replacedText]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  colorBar: { width: 4, alignSelf: 'stretch', marginVertical: 3, borderRadius: RADII.pill },
  text: { flex: 1, justifyContent: 'center' },
  struckThrough: { textDecorationLine: 'line-through' },
  replacedText: { flexShrink: 1 },
});
