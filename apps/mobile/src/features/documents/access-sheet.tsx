import type { DocumentGrant } from '@rental/domain/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

function GrantCard({ grant }: { grant: DocumentGrant }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatInstantDate } = useFormat();
  const granteeName = grant.granteeName ?? t('documents.access.verifiers');
  const earlierOpenCount = grant.openCount - grant.recentOpenings.length;
  return (
    <Card>
      <Row>
        <Avatar name={granteeName} />
        <Column gap="none" flex={1}>
          <Text variant="strong">{granteeName}</Text>
          <Text variant="caption" color="neutral">
            {t(`documents.access.reasons.${grant.reason}`, {
              listingTitle: grant.listingTitle ?? '',
              date: formatInstantDate(grant.createdAt),
            })}
          </Text>
        </Column>
      </Row>
      <Divider />
      {grant.openCount === 0 && <Text variant="caption">{t('documents.access.notOpened')}</Text>}
      {grant.recentOpenings.map((openedAt, index) => (
        <Row key={index} gap="sm">
          <Icon name="eye-outline" size={18} />
          <Text variant="caption">{t('documents.access.opened', { time: formatInstant(openedAt) })}</Text>
        </Row>
      ))}
      {earlierOpenCount > 0 && (
        <Text variant="caption" color="neutral">
          {t('documents.access.openedEarlier', { count: earlierOpenCount })}
        </Text>
      )}
    </Card>
  );
}

export function AccessSheet({ grants, onClose }: { grants: DocumentGrant[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('documents.access.title')} onClose={onClose}>
      {grants.map((grant) => (
        <GrantCard key={grant.sourceId} grant={grant} />
      ))}
      <Text color="neutral">{t(`documents.access.explanations.${grants[0]?.reason ?? 'none'}`)}</Text>
      <Text variant="caption" color="neutral">
        {t('documents.access.copies')}
      </Text>
    </Sheet>
  );
}
