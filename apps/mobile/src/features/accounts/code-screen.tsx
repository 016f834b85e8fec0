import { getErrorCode } from '@rental/contract';
import { EmailCode, Password, type Registration } from '@rental/domain/accounts';
import { type } from '@rental/domain/values';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { useLanguage } from '../../i18n/use-language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CodeField, PasswordField } from './credential-fields';
import { RegistrationScreen } from './registration-screen';
import { SignInErrorBanner } from './sign-in-error-banner';

const CodeFields = type({ code: EmailCode, 'password?': Password });
type SignInInput = typeof CodeFields.infer & { registration?: Registration };

export function CodeScreen(): ReactNode {
  const { email, purpose } = useLocalSearchParams<{ email: string; purpose: 'sign_in' | 'set_password' }>();
  const { t } = useTranslation();
  const language = useLanguage();
  const { session, services } = useRuntime();
  const isSettingPassword = purpose === 'set_password';
  const { control, handleSubmit } = useSchemaForm(CodeFields, { code: '', ...(isSettingPassword && { password: '' }) });
  const [isRegistering, setIsRegistering] = useState(false);
  // Kept here so that the answers survive a code that expires while the user gives them.
  const [registration, setRegistration] = useState<Registration>();
  const [hasResentCode, setHasResentCode] = useState(false);

  const resendCode = useCommand((api) => api.accounts.requestCode({ email, purpose, language }), {
    onSuccess: () => setHasResentCode(true),
  });
  const signIn = useCommand(
    (api, { password, ...fields }: SignInInput) => {
      const input = { ...fields, email, deviceName: services.deviceName };
      return password ? api.accounts.resetPassword({ ...input, password }) : api.accounts.signInWithCode(input);
    },
    {
      onSuccess: session.start,
      onError(error, input) {
        setRegistration(input.registration);
        if (getErrorCode(error)) {
          setIsRegistering(getErrorCode(error) === 'REGISTRATION_REQUIRED');
        }
      },
    },
  );
  const submitCode = (answers = registration): Promise<unknown> =>
    handleSubmit((fields) => signIn.run({ ...fields, registration: answers }))();

  if (isRegistering) {
    const error = getErrorCode(signIn.error) === 'REGISTRATION_REQUIRED' ? null : signIn.error;
    return <RegistrationScreen isBusy={signIn.isRunning} error={error} onSubmit={submitCode} />;
  }

  const footer = (
    <>
      <SignInErrorBanner error={resendCode.error ?? signIn.error} />
      <Button label={t('common.continue')} isBusy={signIn.isRunning} onPress={submitCode} />
    </>
  );
  return (
    <Screen title={t('accounts.code.title')} footer={footer}>
      <Text color="neutral">{t('accounts.code.sent', { email })}</Text>
      <CodeField control={control} name="code" />
      {isSettingPassword && <PasswordField isNew control={control} name="password" onSubmit={submitCode} />}
      {hasResentCode && <Banner tone="accent" message={t('accounts.code.resent')} />}
      <Button
        variant="plain"
        label={t('accounts.code.resend')}
        isBusy={resendCode.isRunning}
        onPress={resendCode.run}
      />
    </Screen>
  );
}
