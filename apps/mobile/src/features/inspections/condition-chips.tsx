import { ROOM_CONDITIONS, type Room, type RoomCondition } from '@rental/domain/inspections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { ErrorBanner } from '../../ui/error-banner';
import { ChipGroup } from '../../ui/toggle-chip';

/** Rates an unchecked room in one tap. */
export function ConditionChips({ reportId, room }: { reportId: string; room: Room }): ReactNode {
  const { id: roomId, name, notes } = room;
  const { t } = useTranslation();
  const save = useCommand((api, condition: RoomCondition) =>
    api.inspections.saveRoom({ reportId, roomId, name, notes, condition }),
  );

  return (
    <>
      <ChipGroup
        label={name}
        options={ROOM_CONDITIONS.map((value) => ({ value, label: t(`inspections.conditions.${value}`) }))}
        value={undefined}
        onChange={save.run}
      />
      <ErrorBanner error={save.error} />
    </>
  );
}
