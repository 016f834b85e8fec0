import type { ViewingSlot } from '@rental/domain/viewings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRecords } from '../../data/use-records';
import { useServices } from '../../data/use-runtime';
import { IconButton } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { InlineButton } from '../../ui/inline-button';
import { ListRow } from '../../ui/list-row';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { useViewingFormat } from './use-viewing-format';

export function SlotRow({ slot }: { slot: ViewingSlot }): ReactNode {
  const { id, videoUrl, bookedCount, capacity } = slot;
  const { t } = useTranslation();
  const { links } = useServices();
  const confirmAction = useConfirm();
  const formatViewing = useViewingFormat();
  const viewings = useRecords('viewings', { where: { slotId: id, status: 'booked' } }) ?? [];
  const cancel = useCommand((api) => api.viewings.cancelSlot({ id }));
  const { title, subtitle } = formatViewing(slot, t(videoUrl ? 'viewings.video' : 'viewings.inPerson'));
  const cancelButton = (
    <IconButton
      icon="trash-outline"
      label={t('viewings.slots.cancelLabel', { time: title })}
      onPress={() => confirmAction(t('viewings.slots.cancel', { returnObjects: true }), cancel.run)}
    />
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={videoUrl ? 'videocam-outline' : 'walk-outline'}
      trailing={cancelButton}
    >
      <StatusChip
        tone={bookedCount > 0 ? 'accent' : 'neutral'}
        label={t('viewings.slots.booked', { bookedCount, capacity })}
      />
      {viewings.length > 0 && <Text variant="caption">{viewings.map(({ renterName }) => renterName).join(', ')}</Text>}
      {videoUrl !== '' && (
        <InlineButton
          icon="open-outline"
          text={t('viewings.detail.join')}
          label={`${t('viewings.detail.join')}, ${title}`}
          onPress={() => links.openUrl(videoUrl)}
        />
      )}
      <ErrorBanner error={cancel.error} />
    </ListRow>
  );
}
