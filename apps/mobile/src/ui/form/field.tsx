import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../layout';
import { Text } from '../text';

interface FieldText {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props that every form field takes. */
export interface FieldProps<Values extends FieldValues> extends FieldText {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

/** Lays out a control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  children,
}: FieldText & { error?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {isOptional && (
          <Text variant="caption" color="neutral">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {Boolean(error ?? hint) && (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'neutral'}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}
