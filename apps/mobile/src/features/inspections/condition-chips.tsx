import { ROOM_CONDITIONS, type Room, type RoomCondition } from '@rental/domain/inspections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { ErrorBanner } from '../../ui/error-banner';
import { Row } from '../../ui/layout';
import { ToggleChip } from '../../ui/toggle-chip';

/** Rates an unchecked room in one tap. */
export function ConditionChips({ reportId, room }: { reportId: string; room: Room }): ReactNode {
  const { id: roomId, name, notes } = room;
  const { t } = useTranslation();
  const save = useCommand((api, condition: RoomCondition) =>
    api.inspections.saveRoom({ reportId, roomId, name, notes, condition }),
  );

  return (
    <>
      <Row role="radiogroup" aria-label={name} gap="sm" shouldWrap>
        {ROOM_CONDITIONS.map((condition) => (
          <ToggleChip
            key={condition}
            role="radio"
            label={t(`inspections.conditions.${condition}`)}
            isSelected={false}
            onPress={() => save.run(condition)}
          />
        ))}
      </Row>
      <ErrorBanner error={save.error} />
    </>
  );
}
