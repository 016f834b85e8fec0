import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { MIN_TARGET_SIZE } from './tokens';

interface PagerProps {
  labels: { position: string; previous: string; next: string };
  index: number;
  itemCount: number;
  onChange(index: number): void;
}

/** Shows a position such as "2 of 5" between the buttons that change it. */
export function Pager({ labels, index, itemCount, onChange }: PagerProps): ReactNode {
  return (
    <Row justify="center" gap="none">
      <View style={styles.buttonSlot}>
        {index > 0 && <IconButton icon="chevron-back" label={labels.previous} onPress={() => onChange(index - 1)} />}
      </View>
      <Text variant="label">{labels.position}</Text>
      <View style={styles.buttonSlot}>
        {index < itemCount - 1 && (
          <IconButton icon="chevron-forward" label={labels.next} onPress={() => onChange(index + 1)} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ buttonSlot: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE } });
