import { parseParagraphs } from '@rental/domain/leases';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export function LeaseTextCard({ body }: { body: string }): ReactNode {
  return (
    <Card gap="lg">
      {parseParagraphs(body).map((lines, paragraphIndex) => (
        <Column key={paragraphIndex} gap="xs">
          {lines.map(({ text, isHeading, direction }, lineIndex) => (
            <Text
              key={lineIndex}
              selectable
              role={isHeading ? 'heading' : undefined}
              variant={isHeading ? 'label' : 'body'}
              align={direction === 'rtl' ? 'right' : undefined}
              style={{ writingDirection: direction }}
            >
              {text}
            </Text>
          ))}
        </Column>
      ))}
    </Card>
  );
}
