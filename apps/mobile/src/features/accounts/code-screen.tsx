import { getErrorCode } from '@rental/contract';
import { EmailCode, Password, type Registration } from '@rental/domain/accounts';
import { type } from '@rental/domain/values';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CodeField, NewPasswordField } from './credential-fields';
import { RegistrationScreen } from './registration-screen';
import { ResendCodeButton } from './resend-code-button';
import { SignInErrorBanner } from './sign-in-error-banner';

const CodeFields = type({ code: EmailCode, 'password?': Password });
type SignInInput = typeof CodeFields.infer & { registration?: Registration };

export function CodeScreen(): ReactNode {
  const { email, purpose } = useLocalSearchParams<{ email: string; purpose: 'sign_in' | 'set_password' }>();
  const { t } = useTranslation();

  const { session, services } = useRuntime();
  const isSettingPassword = purpose === 'set_password';
  const { control, handleSubmit, resetField } = useSchemaForm(CodeFields, {
    code: '',
    ...(isSettingPassword && { password: '' }),
  });
  const [isRegistering, setIsRegistering] = useState(false);
  // Kept here so that it survives a code that expires while the user fills in the registration form.
  const [registration, setRegistration] = useState<Registration>();

  const signIn = useCommand(
    async (api, { password, ...fields }: SignInInput) => {
      const input = { ...fields, email, deviceName: services.deviceName };
      const request = password
        ? api.accounts.resetPassword({ ...input, password })
        : api.accounts.signInWithCode(input);
      // The code is spent by then, so the session must start even if the user has left this screen.
      await session.start(await request);
    },
    {
      onError(error, input) {
        setRegistration(input.registration);
        if (getErrorCode(error)) {
          setIsRegistering(getErrorCode(error) === 'REGISTRATION_REQUIRED');
        }
      },
    },
  );
  function submitCode(currentRegistration = registration): void {
    void handleSubmit((fields) => signIn.run({ ...fields, registration: currentRegistration }))();
  }

  function clearCode(): void {
    resetField('code');
    signIn.reset();
  }

  if (isRegistering) {
    const error = getErrorCode(signIn.error) === 'REGISTRATION_REQUIRED' ? null : signIn.error;
    return <RegistrationScreen isBusy={signIn.isRunning} error={error} onSubmit={submitCode} />;
  }

  const footer = (
    <>
      <SignInErrorBanner error={signIn.error} />
      <Button label={t('common.continue')} isBusy={signIn.isRunning} onPress={submitCode} />
    </>
  );
  return (
    <Screen title={t('accounts.code.title')} footer={footer}>
      <Text color="neutral">{t('accounts.code.sent', { email })}</Text>
      <CodeField control={control} name="code" />
      {isSettingPassword && <NewPasswordField control={control} name="password" onSubmit={submitCode} />}
      <ResendCodeButton email={email} purpose={purpose} onSent={clearCode} />
    </Screen>
  );
}
