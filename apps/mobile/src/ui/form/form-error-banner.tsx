import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../banner';
import { ErrorBanner } from '../error-banner';

/** Says why a form was not saved: its own invalid fields, or else the failed request. */
export function FormErrorBanner({
  hasInvalidFields,
  error,
}: {
  hasInvalidFields?: boolean;
  error: unknown;
}): ReactNode {
  const { t } = useTranslation();
  return hasInvalidFields ? (
    <Banner tone="danger" message={t('common.validation.summary')} />
  ) : (
    <ErrorBanner error={error} />
  );
}
