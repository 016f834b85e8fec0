import type { OpenSlot } from '@rental/domain/viewings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { ToggleChip } from '../../ui/toggle-chip';

const DAY_OPTIONS: Intl.DateTimeFormatOptions = { weekday: 'long', day: 'numeric', month: 'long' };

interface SlotPickerProps {
  /** Ordered by their start. */
  slots: OpenSlot[];
  selectedId: string;
  onSelect(slotId: string): void;
}

/** Shows the times at the property, under a heading for each day. */
export function SlotPicker({ slots, selectedId, onSelect }: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const options = slots.map(({ id, startsAt, timeZone, isVideo }) => {
    const time = formatInstant(startsAt, { hour: 'numeric', minute: '2-digit', timeZone });
    const label = isVideo ? t('viewings.booking.videoTime', { time }) : time;
    return { id, label, day: formatInstant(startsAt, { ...DAY_OPTIONS, timeZone }) };
  });
  const days = [...new Set(options.map(({ day }) => day))];

  return days.map((day) => (
    <Section key={day} title={day}>
      <Row role="radiogroup" aria-label={day} gap="sm" shouldWrap>
        {options
          .filter((option) => option.day === day)
          .map(({ id, label }) => (
            <ToggleChip
              key={id}
              role="radio"
              label={label}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
      </Row>
    </Section>
  ));
}
