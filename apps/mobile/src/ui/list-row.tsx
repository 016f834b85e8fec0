import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { spacing } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown in place of an icon, such as a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. Pass null for a row that acts instead of navigating. */
  trailing?: ReactNode;
  /** Shown below the subtitle, such as a status chip. */
  children?: ReactNode;
  /** What a screen reader says for `trailing` and `children`. */
  statusText?: string;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, leading, children, statusText, isDestructive, onPress } = props;
  const { trailing = onPress && <Icon name="chevron-forward" size={18} /> } = props;
  const content = (
    <Row style={{ paddingVertical: spacing.md }}>
      {icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} /> : leading}
      <Column gap="xs" flex={1}>
        <Column gap="none">
          <Text variant={subtitle ? 'strong' : 'body'} color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="neutral" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </Column>
        {children}
      </Column>
      {trailing}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable label={title} aria-valuetext={[subtitle, statusText].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}
