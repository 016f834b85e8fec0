import type { NewMessage, ThreadAddress } from '@rental/domain/conversations';
import { useState } from 'react';
import { writeStoredValue } from '../../../data/stored-values';
import { useRuntime } from '../../../data/use-runtime';
import { useStoredValue } from '../../../data/use-stored-value';
import { getThreadKey } from '../thread-address';

type Draft = Pick<NewMessage, 'text' | 'attachmentDocumentId'>;

export const EMPTY_DRAFT: Draft = { text: '', attachmentDocumentId: null };

/** Like `useState`, for a draft that survives leaving the screen and restarting the app. */
export function useDraft(thread: ThreadAddress): [Draft, (draft: Draft) => void] {
  const { localDatabase, services } = useRuntime();
  const key = `draft:${getThreadKey(thread)}`;
  const storedDraft = useStoredValue<Draft>(key);
  const [editedDraft, setEditedDraft] = useState<Draft>();

  function setDraft(draft: Draft): void {
    setEditedDraft(draft);
    writeStoredValue(localDatabase, key, draft).catch(services.monitoring.captureError);
  }

  return [editedDraft ?? storedDraft ?? EMPTY_DRAFT, setDraft];
}
