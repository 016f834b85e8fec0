import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radii, spacing, type Tone } from './tokens';

export function StatusChip({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row>
      <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} color={tone} size={16} />}
        <Text variant="label" color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.sm },
});
