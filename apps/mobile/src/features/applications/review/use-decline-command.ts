import { useTranslation } from 'react-i18next';
import { useCommand, type Command } from '../../../data/use-command';
import { useConfirm } from '../../../ui/use-confirm';

/** Declines applications of one listing by their ids, after asking. */
export function useDeclineCommand(listingId: string, onSuccess?: () => void): Command<string[]> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const command = useCommand((api, ids: string[]) => api.applications.decline({ listingId, ids }), { onSuccess });
  return {
    ...command,
    run(ids) {
      const question = {
        title: t('applications.decline.title', { count: ids.length }),
        message: t('applications.decline.message'),
        confirmLabel: t('applications.decline.action'),
      };
      confirmAction(question, () => command.run(ids));
    },
  };
}
