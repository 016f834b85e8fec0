import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Lease text has no markup. A line in capitals is a heading. */
function isHeading(line: string): boolean {
  return line === line.toUpperCase() && line !== line.toLowerCase();
}

export function LeaseTextCard({ body }: { body: string }): ReactNode {
  return (
    <Card gap="lg">
      {body.split(/\n{2,}/).map((paragraph, paragraphIndex) => (
        <Column key={paragraphIndex} gap="xs">
          {paragraph.split('\n').map((line, lineIndex) =>
            isHeading(line) ? (
              <Text key={lineIndex} role="heading" variant="label">
                {line}
              </Text>
            ) : (
              <Text key={lineIndex} selectable>
                {line}
              </Text>
            ),
          )}
        </Column>
      ))}
    </Card>
  );
}
