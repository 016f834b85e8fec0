import { Email, PasswordCredentials, type EmailCodePurpose } from '@rental/domain/accounts';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { PasswordField } from './password-field';
import { SignInErrorBanner } from './sign-in-error-banner';
import { WelcomeHeader } from './welcome-header';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { session, services } = useRuntime();
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const form = useSchemaForm(PasswordCredentials, { email: '', password: '' });
  const { control } = form;

  const requestCode = useCommand(
    (api, input: { email: string; purpose: EmailCodePurpose }) => api.accounts.requestCode({ ...input, language }),
    { onSuccess: (_output, params) => router.navigate({ pathname: '/code', params }) },
  );
  const signIn = useCommand(async (api, fields: PasswordCredentials) => {
    await session.start(await api.accounts.signInWithPassword({ ...fields, deviceName: services.deviceName }));
  });

  async function sendCode(purpose: EmailCodePurpose): Promise<void> {
    const email = form.getValues('email');
    // Only a touched field clears its error while the user corrects it.
    form.setValue('email', email, { shouldTouch: true });
    if (await form.trigger('email', { shouldFocus: true })) {
      signIn.reset();
      requestCode.run({ email: Email.assert(email), purpose });
    }
  }

  const submitEmail = (): Promise<void> => sendCode('sign_in');
  const submitPassword = form.handleSubmit((credentials) => {
    requestCode.reset();
    signIn.run(credentials);
  });

  const footer = (
    <>
      <SignInErrorBanner error={requestCode.error ?? (isUsingPassword && signIn.error)} />
      {isUsingPassword ? (
        <Button label={t('accounts.welcome.signIn')} isBusy={signIn.isRunning} onPress={submitPassword} />
      ) : (
        <Button label={t('accounts.welcome.sendCode')} isBusy={requestCode.isRunning} onPress={submitEmail} />
      )}
    </>
  );

  return (
    <Screen title={t('common.appName')} layout="edge-to-edge" footer={footer}>
      {isUsingPassword ? (
        <WelcomeHeader title={t('accounts.welcome.welcomeBack')} />
      ) : (
        <WelcomeHeader title={t('accounts.welcome.headline')} message={t('accounts.welcome.subline')} />
      )}
      <Column padding="lg">
        <TextField
          control={control}
          name="email"
          label={t('accounts.email')}
          invalidMessage={t('accounts.emailInvalid')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...(!isUsingPassword && { returnKeyType: 'send', onSubmitEditing: submitEmail })}
        />
        {isUsingPassword && (
          <PasswordField
            control={control}
            name="password"
            label={t('accounts.password')}
            autoComplete="current-password"
            onSubmit={submitPassword}
          />
        )}
        <Column gap="none">
          {isUsingPassword && (
            <Button
              variant="plain"
              label={t('accounts.welcome.resetPassword')}
              isBusy={requestCode.isRunning}
              onPress={() => sendCode('set_password')}
            />
          )}
          <Button
            variant="plain"
            label={t(isUsingPassword ? 'accounts.welcome.useCode' : 'accounts.welcome.usePassword')}
            onPress={() => setIsUsingPassword(!isUsingPassword)}
          />
        </Column>
      </Column>
    </Screen>
  );
}
