import type { ListingMarkKind } from '@rental/domain/matches';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findRecord } from '../../data/records';
import type { Runtime } from '../../data/runtime';
import { useRuntime } from '../../data/use-runtime';
import { useErrorMessage } from '../../ui/error-banner';
import { MarkNotice } from './mark-notice';
import { MATCHES_QUERY_KEY } from './use-matches';

export interface MarkedListing {
  id: string;
  title: string;
}

interface MarkChange {
  listing: MarkedListing;
  kind: ListingMarkKind | null;
}

export interface MarkActions {
  /** A null `kind` removes the mark. The promise resolves after a failure too, which `notice` then shows. */
  setMark(listing: MarkedListing, kind: ListingMarkKind | null): Promise<unknown>;
  /** The offer to undo the last change, or its error. Show it in the screen's footer. */
  notice: ReactNode;
}

/** Returns the kind of mark that the listing had before. */
async function sendMarkChange(
  runtime: Runtime,
  { listing: { id }, kind }: MarkChange,
): Promise<ListingMarkKind | null> {
  const { api, localDatabase, queryClient, sync } = runtime;
  const previousMark = await findRecord(localDatabase, 'listingMarks', id);
  await (kind ? api.matches.markListing({ id, kind }) : api.matches.unmarkListing({ id }));
  await sync.pull();
  // Pages that were fetched while the listing was hidden lack it.
  if (previousMark?.kind === 'hidden') {
    void queryClient.invalidateQueries({ queryKey: MATCHES_QUERY_KEY });
  }
  return previousMark?.kind ?? null;
}

export function useMarkActions(): MarkActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  // `useCommand` would ignore a tap on a second listing while the first change is being sent.
  const mutation = useMutation({ mutationFn: (change: MarkChange) => sendMarkChange(runtime, change) });
  const errorMessage = useErrorMessage(mutation.error);

  function setMark(listing: MarkedListing, kind: ListingMarkKind | null): Promise<unknown> {
    return mutation.mutateAsync({ listing, kind }).catch(() => undefined);
  }

  function renderNotice(): ReactNode {
    if (!mutation.isSuccess) {
      return mutation.isError && <MarkNotice isError message={errorMessage} onClose={mutation.reset} />;
    }
    const { listing, kind } = mutation.variables;
    const previousKind = mutation.data;
    if (kind !== 'hidden' && previousKind !== 'saved') {
      return null;
    }
    return (
      <MarkNotice
        message={t(kind === 'hidden' ? 'matches.marks.hiddenNotice' : 'matches.marks.unsavedNotice', {
          title: listing.title,
        })}
        onUndo={() => setMark(listing, previousKind)}
        onClose={mutation.reset}
      />
    );
  }

  return { setMark, notice: renderNotice() };
}
