import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { StatusChip } from './status-chip';
import { Text } from './text';
import { spacing, type Tone } from './tokens';
import { Touchable } from './touchable';

interface AmountRowProps {
  title: string;
  amountText: string;
  /** Strikes out an amount that no longer counts. */
  isCancelled?: boolean;
  subtitle: string;
  status?: { label: string; tone: Tone };
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

/** A line of a statement. An amount or a status that is too wide moves below the text beside it. */
export function AmountRow(props: AmountRowProps): ReactNode {
  const { title, amountText, isCancelled, subtitle, status, children, onPress } = props;
  const content = (
    <Column gap="xs" style={styles.row}>
      <Row shouldWrap gap="none" align="flex-start" justify="flex-end">
        <Text variant="strong" numberOfLines={3} style={styles.text}>
          {title}
        </Text>
        <Text variant="strong" style={isCancelled && styles.cancelled}>
          {amountText}
        </Text>
      </Row>
      <Row shouldWrap gap="xs" align="flex-start" justify="flex-end">
        <Text variant="caption" color="neutral" style={styles.text}>
          {subtitle}
        </Text>
        {status && <StatusChip {...status} />}
      </Row>
      {children}
    </Column>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      label={title}
      aria-valuetext={[amountText, status?.label, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  text: { flexGrow: 1, flexBasis: '50%', minWidth: 0, paddingRight: spacing.md },
  cancelled: { textDecorationLine: 'line-through' },
});
