import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE } from '../../ui/tokens';
import { DocumentThumbnail } from '../documents/document-thumbnail';

/** A document that is chosen for a message or an issue, and not yet sent. */
export function DraftAttachment({ documentId, onRemove }: { documentId: string; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const name = useRecord('documents', documentId)?.name ?? t('conversations.attachment.title');
  return (
    <Row>
      <DocumentThumbnail documentId={documentId} size={MIN_TARGET_SIZE} />
      <Text numberOfLines={1} style={{ flex: 1 }}>
        {name}
      </Text>
      <IconButton icon="close" label={t('conversations.attachment.remove', { name })} onPress={onRemove} />
    </Row>
  );
}
