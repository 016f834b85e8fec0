import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radii, type Tone } from './tokens';
import { Touchable } from './touchable';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'checkmark-circle-outline',
  warning: 'time-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, message, icon = toneIcons[tone], action }: BannerProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];

  // The alert role alone does not make VoiceOver speak.
  useEffect(() => {
    if (tone === 'danger') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [tone, message]);

  return (
    <Row align="flex-start" gap="sm" padding="md" style={{ backgroundColor, borderRadius: radii.md }}>
      <Icon name={icon} color={tone} size={20} />
      <Column gap="none" flex={1}>
        <Text role="alert" variant="caption" color={tone}>
          {message}
        </Text>
        {action && (
          <Touchable {...action}>
            <Text variant="label" color={tone} style={{ textDecorationLine: 'underline' }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}
