import type { Listing } from '@rental/domain/listings';
import {
  SlotFields,
  suggestFirstSlot,
  suggestNextSlot,
  VIEWING_DURATIONS,
  type ViewingSlot,
} from '@rental/domain/viewings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { ChoiceField } from '../../ui/form/choice-field';
import { DateField } from '../../ui/form/date-field';
import { FormSheet } from '../../ui/form/form-sheet';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import { TimeField } from '../../ui/form/time-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';

interface SlotSheetProps {
  listing: Listing;
  previousSlot: ViewingSlot | undefined;
  onClose(): void;
}

export function SlotSheet({ listing, previousSlot, onClose }: SlotSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId, clock } = useServices();
  const { name: city, timeZone } = listing.city;
  const [id] = useState(createId);
  const form = useSchemaForm(
    SlotFields,
    previousSlot ? suggestNextSlot(previousSlot) : suggestFirstSlot(clock.now(), timeZone),
  );
  const { control } = form;
  const create = useCommand(
    (api, fields: SlotFields) => api.viewings.createSlot({ ...fields, id, listingId: listing.id }),
    { onSuccess: onClose },
  );
  const durationOptions = VIEWING_DURATIONS.map((value) => ({
    value,
    label: t('viewings.slots.minutes', { minuteCount: value }),
  }));

  return (
    <FormSheet
      title={t('viewings.slots.add')}

      submitLabel={t('viewings.slots.submit')}
      form={form}
      command={create}
      onClose={onClose}
    >
      <DateField control={control} name="date" label={t('viewings.slots.date')} />
      <TimeField
        control={control}
        name="time"
        label={t('viewings.slots.time')}
        hint={t('viewings.slots.timeHint', { city })}
      />
      <ChoiceField
        control={control}
        name="durationMinutes"
        label={t('viewings.slots.duration')}
        options={durationOptions}
      />
      <NumberField control={control} name="capacity" label={t('viewings.slots.capacity')} />
      <TextField
        isOptional
        control={control}
        name="videoUrl"
        label={t('viewings.slots.videoUrl')}
        hint={t('viewings.slots.videoUrlHint')}
        invalidMessage={t('viewings.slots.videoUrlInvalid')}
        inputMode="url"
        autoCapitalize="none"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
