import type { VerificationReview } from '@rental/domain/moderation';
import { RefusalFields } from '@rental/domain/verifications';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ChipGroup } from '../../ui/toggle-chip';
import { useDecision } from './use-moderation';

const COMMON_REASONS = ['unreadable', 'selfie', 'name', 'expired'] as const;

export type RefusalEvent = 'reject' | 'revoke';

interface RefusalSheetProps {
  review: VerificationReview;
  event: RefusalEvent;
  onClose(): void;
}

export function RefusalSheet({ review, event, onClose }: RefusalSheetProps): ReactNode {
  const { id } = review.verification;
  const { t } = useTranslation();
  const form = useSchemaForm(RefusalFields, { reason: '' });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const refusal = useDecision(
    (api, fields: RefusalFields) => api.moderation[`${event}Verification`]({ ...fields, id }),
    onClose,
  );
  // The professional reads the reason, so it is in their language.
  const reasonOptions = COMMON_REASONS.map((name) => ({
    label: t(`moderation.refusal.commonReasons.${name}.label`),
    value: t(`moderation.refusal.commonReasons.${name}.value`, { lng: review.language }),
  }));
  return (
    <FormSheet
      title={t(`moderation.refusal.${event}.title`)}
      submitLabel={t(`moderation.refusal.${event}.confirm`)}
      form={form}
      command={refusal}
      onClose={onClose}
    >
      {event === 'revoke' ? (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('moderation.refusal.revokeWarning', { count: review.activeListingCount })}
        />
      ) : (
        <ChipGroup
          label={t('moderation.refusal.suggestions')}
          options={reasonOptions}
          value={reason}
          onChange={(value) => form.setValue('reason', value, { shouldValidate: true })}
        />
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('moderation.refusal.reason')}
        hint={t('moderation.refusal.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
