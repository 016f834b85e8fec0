import { EmailCode } from '@rental/domain/accounts';
import { type } from '@rental/domain/values';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { CodeConfirmationScreen } from '../accounts/code-confirmation-screen';
import { CodeField } from '../accounts/credential-fields';

const DeletionFields = type({ code: EmailCode });
const CONSEQUENCES = [
  { name: 'erased', icon: 'trash-outline' },
  { name: 'ended', icon: 'close-circle-outline' },
  { name: 'kept', icon: 'people-outline' },
] as const;

function DeletionConsequences(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        icon="warning-outline"
        message={t('privacy.deletion.warning')}
        action={{ label: t('privacy.export.title'), onPress: () => router.navigate('/export-data') }}
      />
      <Card gap="lg">
        {CONSEQUENCES.map(({ name, icon }) => (
          <Row key={name} align="flex-start">
            <Icon name={icon} />
            <Column gap="none" flex={1}>
              <Text variant="strong">{t(`privacy.deletion.${name}.title`)}</Text>
              <Text variant="caption" color="neutral">
                {t(`privacy.deletion.${name}.message`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const confirmAction = useConfirm();
  const { control, handleSubmit } = useSchemaForm(DeletionFields, { code: '' });
  const deleteAccount = useCommand(async (api, code: string) => {
    await api.privacy.deleteAccount({ code });
    await session.end('signed_out');
  });
  const question = t('privacy.deletion.question', { returnObjects: true });

  const submitButton = (
    <>
      <ErrorBanner error={deleteAccount.error} />
      <Button
        variant="danger"
        label={question.confirmLabel}
        isBusy={deleteAccount.isRunning}
        onPress={handleSubmit(({ code }) => confirmAction(question, () => deleteAccount.run(code)))}
      />
    </>
  );
  return (
    <CodeConfirmationScreen
      title={t('privacy.deletion.title')}
      purpose="delete_account"
      introduction={<DeletionConsequences />}
      submitButton={submitButton}
    >
      <CodeField control={control} name="code" />
    </CodeConfirmationScreen>
  );
}
