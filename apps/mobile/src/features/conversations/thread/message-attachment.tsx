import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { DocumentThumbnail } from '../../documents/document-thumbnail';
import { useVaultLock } from '../../documents/lock/vault-lock-provider';

const PHOTO_SIZE = 176;

/** An attachment is a Vault document, so its picture shows only while the Vault is unlocked. */
export function MessageAttachment({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked } = useVaultLock();
  const document = useRecord('documents', documentId);

  if (document === null) {
    return (
      <Text variant="caption" color="neutral">
        {t('conversations.attachment.deleted')}
      </Text>
    );
  }
  const name = document?.name ?? t('conversations.attachment.title');
  const isPhoto = document?.mime.startsWith('image/');
  return (
    <Touchable label={name} onPress={() => router.navigate(`/vault/${documentId}`)} style={{ paddingTop: spacing.xs }}>
      {isPhoto && isUnlocked ? (
        <DocumentThumbnail documentId={documentId} size={PHOTO_SIZE} />
      ) : (
        <Row>
          <DocumentThumbnail documentId={documentId} />
          <Column gap="none" style={{ flexShrink: 1 }}>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="neutral">
              {t(isPhoto ? 'conversations.attachment.openPhoto' : 'conversations.attachment.openDocument')}
            </Text>
          </Column>
        </Row>
      )}
    </Touchable>
  );
}
