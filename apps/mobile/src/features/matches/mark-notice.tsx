import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface MarkNoticeProps {
  message: string;
  isError?: boolean;
  onUndo?(): void;
  onClose(): void;
}

export function MarkNotice({ message, isError, onUndo, onClose }: MarkNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      <Column flex={1}>
        <Text
          role="alert"
          variant="caption"
          color={isError ? 'danger' : 'text'}
          numberOfLines={isError ? undefined : 2}
        >
          {message}
        </Text>
      </Column>
      {onUndo && <Button variant="plain" label={t('matches.marks.undo')} onPress={onUndo} />}
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
