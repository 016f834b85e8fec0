import type { EmailCodePurpose } from '@rental/domain/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useUser } from '../../data/use-user';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ResendCodeButton } from './resend-code-button';

interface CodeConfirmationScreenProps {
  title: string;
  purpose: EmailCodePurpose;
  /** Explains the action before the code is sent. */
  introduction: ReactNode;
  /** The form's fields, shown once the code is sent. */
  children: ReactNode;
  submitButton: ReactNode;
}

/** The frame of an action that the signed-in user confirms with an emailed code. */
export function CodeConfirmationScreen(props: CodeConfirmationScreenProps): ReactNode {
  const { title, purpose, introduction, children, submitButton } = props;
  const { t } = useTranslation();
  const { email } = useUser();
  const language = useLanguage();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const requestCode = useCommand((api) => api.accounts.requestCode({ email, purpose, language }), {
    onSuccess: () => setIsCodeSent(true),
  });

  if (!isCodeSent) {
    const footer = (
      <>
        <ErrorBanner error={requestCode.error} />
        <Button label={t('accounts.welcome.sendCode')} isBusy={requestCode.isRunning} onPress={requestCode.run} />
      </>
    );
    return (
      <Screen title={title} footer={footer}>
        {introduction}
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={submitButton}>
      <Text color="neutral">{t('accounts.code.sent', { email })}</Text>
      {children}
      <ResendCodeButton email={email} purpose={purpose} />
    </Screen>
  );
}
