import type { OpenSlot } from '@rental/domain/viewings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TIME_OPTIONS, useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/section';
import { ChipGroup } from '../../ui/toggle-chip';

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
    const time = formatInstant(startsAt, { ...TIME_OPTIONS, timeZone });
    const label = isVideo ? t('viewings.booking.videoTime', { time }) : time;
    return { value: id, label, day: formatInstant(startsAt, { ...DAY_OPTIONS, timeZone }) };
  });
  const days = [...new Set(options.map(({ day }) => day))];

  return days.map((day) => (
    <Section key={day} title={day}>
      <ChipGroup
        label={day}
        options={options.filter((option) => option.day === day)}
        value={selectedId}
        onChange={onSelect}
      />
    </Section>
  ));
}
