import type { ListingMarkKind } from '@rental/domain/matches';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findRecord } from '../../data/records';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { Button, IconButton } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export interface MarkedListing {
  id: string;
  title: string;
}

/** A null `kind` removes the mark. */
interface MarkChange extends MarkedListing {
  kind: ListingMarkKind | null;
}

export interface MarkActions {
  setMark(listing: MarkedListing, kind: ListingMarkKind | null): void;
  /** The offer to undo the last change, or its error. Show it in the screen's footer. */
  notice: ReactNode;
}

export function useMarkActions(): MarkActions {
  const { t } = useTranslation();
  const { localDatabase } = useRuntime();
  const [undo, setUndo] = useState<{ message: string; change: MarkChange }>();

  const changeMark = useCommand(
    async (api, { id, kind }: MarkChange) => {
      const previousMark = await findRecord(localDatabase, 'listingMarks', id);
      await (kind ? api.matches.markListing({ id, kind }) : api.matches.unmarkListing({ id }));
      return previousMark?.kind ?? null;
    },
    {
      onSuccess(previousKind, { id, title, kind }) {
        const isUndoable = kind === 'hidden' || (kind === null && previousKind === 'saved');
        const message = t(kind === 'hidden' ? 'matches.marks.hiddenNotice' : 'matches.marks.unsavedNotice', { title });
        setUndo(isUndoable ? { message, change: { id, title, kind: previousKind } } : undefined);
      },
    },
  );

  const undoNotice = undo && (
    <Row gap="none">
      <Column flex={1}>
        <Text role="alert" variant="caption" numberOfLines={2}>
          {undo.message}
        </Text>
      </Column>
      <Button variant="plain" label={t('matches.marks.undo')} onPress={() => changeMark.run(undo.change)} />
      <IconButton icon="close" label={t('common.close')} onPress={() => setUndo(undefined)} />
    </Row>
  );
  return {
    setMark: ({ id, title }, kind) => changeMark.run({ id, title, kind }),
    notice: changeMark.error ? <ErrorBanner error={changeMark.error} /> : undoNotice,
  };
}
