import { MAX_MESSAGE_LENGTH } from '@rental/domain/conversations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { OutboxMessage } from '../../../data/outbox-table';
import { useRuntime } from '../../../data/use-runtime';
import { useUser } from '../../../data/use-user';
import { Banner } from '../../../ui/banner';
import { IconButton } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { Input } from '../../../ui/form/input';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { createStylesHook } from '../../../ui/theme';
import { MIN_TARGET_SIZE, radii } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { DocumentPickerSheet } from '../../documents/document-picker-sheet';
import { DraftAttachment } from '../draft-attachment';
import { EMPTY_DRAFT, useDraft } from './use-draft';

export type Destination = Pick<OutboxMessage, 'thread' | 'counterpartName' | 'listingTitle'>;

export function Composer({ destination, onQueued }: { destination: Destination; onQueued(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox, services, session } = useRuntime();
  const senderId = useUser().id;
  const isSessionExpired = useStore(session.store, (state) => state.isExpired);
  const [draft, setDraft] = useDraft(destination.thread);
  const [isPicking, setIsPicking] = useState(false);
  const [queueError, setQueueError] = useState<unknown>(null);

  const text = draft.text.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const canSend = (text !== '' || draft.attachmentDocumentId !== null) && !isTooLong && !isSessionExpired;

  function sendDraft(): void {
    const queuedAt = services.clock.now().toISOString();
    const message = { ...destination, ...draft, text, id: services.createId(), senderId, queuedAt, errorCode: null };
    // The outbox's write precedes the draft's, so the text is on disk at every moment.
    outbox.append(message).then(onQueued, (error: unknown) => {
      setQueueError(error);
      setDraft(draft);
    });
    // Clearing the draft without waiting makes a double tap send once.
    setDraft(EMPTY_DRAFT);
    setQueueError(null);
  }

  return (
    <>
      <ErrorBanner error={queueError} />
      {isTooLong && (
        <Banner tone="danger" message={t('common.validation.maxLength', { limit: String(MAX_MESSAGE_LENGTH) })} />
      )}
      {draft.attachmentDocumentId !== null && (
        <DraftAttachment
          documentId={draft.attachmentDocumentId}
          onRemove={() => setDraft({ ...draft, attachmentDocumentId: null })}
        />
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="add-circle-outline"
          label={t('conversations.composer.attach')}
          onPress={() => setIsPicking(true)}
        />
        <Column flex={1}>
          <Input
            multiline
            label={t('conversations.composer.label')}
            placeholder={t('conversations.composer.label')}
            value={draft.text}
            onChangeText={(typedText) => setDraft({ ...draft, text: typedText })}
            style={styles.input}
          />
        </Column>
        <Touchable
          label={t('conversations.composer.send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.send, !canSend && styles.disabled]}
        >
          <Icon name="arrow-up" color={canSend ? 'onAccent' : 'neutral'} size={24} />
        </Touchable>
      </Row>
      {isPicking && (
        <DocumentPickerSheet
          title={t('conversations.composer.attach')}
          onPick={({ id }) => setDraft({ ...draft, attachmentDocumentId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { minHeight: 0, maxHeight: 3 * MIN_TARGET_SIZE, textAlignVertical: 'center' },
  send: { alignItems: 'center', borderRadius: radii.full, backgroundColor: colors.accent },
  disabled: { backgroundColor: colors.neutralTint },
}));
