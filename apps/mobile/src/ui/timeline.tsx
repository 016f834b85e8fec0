import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { spacing } from './tokens';

const markers = {
  done: { name: 'checkmark-circle', color: 'accent' },
  pending: { name: 'ellipse-outline', color: 'neutral' },
  stopped: { name: 'close-circle', color: 'neutral' },
} as const;

export interface TimelineStep {
  label: string;
  /** Says in words what the marker shows, such as when the step happened. */
  detail: string;
  state: keyof typeof markers;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const backgroundColor = useColors().border;
  return (
    <Column gap="none">
      {steps.map(({ label, detail, state }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={label} accessible aria-label={`${label}: ${detail}`} align="stretch">
            <Column gap="none" align="center">
              <Icon {...markers[state]} size={24} />
              {hasNextStep && <View style={{ flex: 1, width: 2, backgroundColor }} />}
            </Column>
            <Column gap="none" flex={1} style={hasNextStep && { paddingBottom: spacing.md }}>
              <Text variant={state === 'pending' ? 'body' : 'strong'}>{label}</Text>
              <Text variant="caption" color="neutral">
                {detail}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}
