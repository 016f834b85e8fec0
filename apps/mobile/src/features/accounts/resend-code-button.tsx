import type { EmailCodePurpose } from '@rental/domain/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useLanguage } from '../../i18n/use-language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { Column } from '../../ui/layout';

interface ResendCodeButtonProps {
  email: string;
  purpose: EmailCodePurpose;
  onSent?(): void;
}

export function ResendCodeButton({ email, purpose, onSent }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSent, setIsSent] = useState(false);
  const resend = useCommand((api) => api.accounts.requestCode({ email, purpose, language }), {
    onSuccess() {
      setIsSent(true);
      onSent?.();
    },
    onError: () => setIsSent(false),
  });

  return (
    <Column gap="sm">
      {isSent && <Banner tone="accent" message={t('accounts.code.resent')} />}
      <ErrorBanner error={resend.error} />
      <Button variant="plain" label={t('accounts.code.resend')} isBusy={resend.isRunning} onPress={resend.run} />
    </Column>
  );
}
