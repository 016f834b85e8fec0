import { Email, type EmailCodePurpose } from '@rental/domain/accounts';
import { type } from '@rental/domain/values';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { PasswordField } from './credential-fields';
import { SignInErrorBanner } from './sign-in-error-banner';
import { WelcomeIllustration } from './welcome-illustration';

const SignInFields = type({ email: Email, password: 'string <= 128' });

function WelcomeHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={{ paddingTop: useSafeAreaInsets().top + spacing.lg, backgroundColor: useColors().accentTint }}>
        <WelcomeIllustration height={useWindowDimensions().height / 4} />
      </View>
      <Column gap="sm" padding="lg" style={{ paddingTop: spacing.xl }}>
        <Text variant="label" color="accent">
          {t('common.appName')}
        </Text>
        <Text role="heading" variant="display">
          {t('accounts.welcome.headline')}
        </Text>
        <Text color="neutral">{t('accounts.welcome.subline')}</Text>
      </Column>
    </>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { session, services } = useRuntime();
  const [isUsingPassword, setIsUsingPassword] = useState(false);
  const { control, handleSubmit } = useSchemaForm(SignInFields, { email: '', password: '' });

  const requestCode = useCommand(
    (api, input: { email: string; purpose: EmailCodePurpose }) => api.accounts.requestCode({ ...input, language }),
    { onSuccess: (_output, params) => router.navigate({ pathname: '/code', params }) },
  );
  const signIn = useCommand(
    (api, fields: typeof SignInFields.infer) =>
      api.accounts.signInWithPassword({ ...fields, deviceName: services.deviceName }),
    { onSuccess: session.start },
  );
  const submitEmail = handleSubmit(({ email }) => requestCode.run({ email, purpose: 'sign_in' }));
  const submitPassword = handleSubmit((fields) => signIn.run(fields));
  const submitReset = handleSubmit(({ email }) => requestCode.run({ email, purpose: 'set_password' }));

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
      <WelcomeHeader />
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
          {...(!isUsingPassword && { returnKeyType: 'send', onSubmitEditing: () => submitEmail() })}
        />
        {isUsingPassword && <PasswordField control={control} name="password" onSubmit={submitPassword} />}
        <Column gap="none">
          {isUsingPassword && (
            <Button
              variant="plain"
              label={t('accounts.welcome.resetPassword')}
              isBusy={requestCode.isRunning}
              onPress={submitReset}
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
