import type { ErrorCode } from '@rental/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/use-runtime';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useConfirm } from '../../../ui/use-confirm';

/** Says why the server refused a message, and offers to send it again or delete it. */
export function RefusalActions({ messageId, errorCode }: { messageId: string; errorCode: ErrorCode }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const confirmAction = useConfirm();
  const question = t('conversations.deleteUnsent', { returnObjects: true });
  return (
    <>
      <Text variant="caption" color="danger" align="right">
        {t(`errors.${errorCode}`)}
      </Text>
      <Row gap="none" justify="flex-end" shouldWrap>
        <Button
          variant="plain"
          label={t('common.delete')}
          onPress={() => confirmAction(question, () => outbox.delete(messageId))}
        />
        <Button variant="plain" label={t('common.retry')} onPress={() => outbox.setErrorCode(messageId, null)} />
      </Row>
    </>
  );
}
