import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from './button';
import { Column, Row } from './layout';

interface ActionRowProps {
  action: ComponentProps<typeof IconButton>;
  /** A `ListRow` that can be pressed. */
  children: ReactNode;
}

/** Puts a button beside a row. A screen reader cannot reach a button inside another one. */
export function ActionRow({ action, children }: ActionRowProps): ReactNode {
  return (
    <Row gap="none">
      <Column flex={1}>{children}</Column>
      <IconButton {...action} />
    </Row>
  );
}
