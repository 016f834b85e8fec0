import { Children, type ReactNode } from 'react';
import { Column, Row } from './layout';

/** Two buttons side by side. They stack if a label is too wide for its half, so that no word breaks. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" shouldWrap>
      {Children.map(
        children,
        (button) => button && <Column style={{ flexGrow: 1, minWidth: '48%', maxWidth: '100%' }}>{button}</Column>,
      )}
    </Row>
  );
}
