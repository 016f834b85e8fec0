import { SigningFields } from '@rental/domain/leases';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Command } from '../../../data/use-command';
import { Button } from '../../../ui/button';
import { Divider } from '../../../ui/divider';
import { SubmitButton } from '../../../ui/form/submit-button';
import { SwitchField } from '../../../ui/form/switch-field';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Column, Row } from '../../../ui/layout';
import { SheetFooter } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { ChipGroup } from '../../../ui/toggle-chip';
import { spacing } from '../../../ui/tokens';
import { SignatureImage } from './signature-image';
import { SignaturePad } from './signature-pad';

const SIGNATURE_METHODS = ['draw', 'type'] as const;
type SignatureMethod = (typeof SIGNATURE_METHODS)[number];

interface NewSignatureFormProps {
  initialFields: SigningFields;
  command: Command<SigningFields>;
}

export function NewSignatureForm({ initialFields, command }: NewSignatureFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(SigningFields, initialFields);
  const { control } = form;
  const [name, path, hasConsented] = useWatch({ control, name: ['name', 'path', 'hasConsented'] });
  const [method, setMethod] = useState<SignatureMethod>('draw');
  const [isDrawing, setIsDrawing] = useState(false);
  const isConsentRequired = !initialFields.hasConsented;
  const clearPath = (): void => form.setValue('path', null);

  function changeMethod(nextMethod: SignatureMethod): void {
    setMethod(nextMethod);
    if (nextMethod === 'type') {
      clearPath();
    }
  }

  function endStroke(nextPath: string): void {
    setIsDrawing(false);
    form.setValue('path', nextPath);
  }

  return (
    <>
      <ScrollView
        scrollEnabled={!isDrawing}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: spacing.lg, padding: spacing.lg, paddingTop: 0 }}
      >
        <TextField
          control={control}
          name="name"
          label={t('leases.signing.name')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
        />
        <Column gap="sm">
          <Row justify="space-between" shouldWrap>
            <ChipGroup
              label={t('leases.signing.method')}
              options={SIGNATURE_METHODS.map((value) => ({ value, label: t(`leases.signing.${value}`) }))}
              value={method}
              onChange={changeMethod}
            />
            {method === 'draw' && <Button variant="plain" label={t('leases.signing.clear')} onPress={clearPath} />}
          </Row>
          {method === 'draw' ? (
            <SignaturePad path={path ?? ''} onStrokeStart={() => setIsDrawing(true)} onStrokeEnd={endStroke} />
          ) : (
            <SignatureImage signature={{ name: name ?? '', path: null }} />
          )}
          <Text variant="caption" color="neutral">
            {t(`leases.signing.hints.${method}`)}
          </Text>
        </Column>
        <Column gap="xs">
          {isConsentRequired && (
            <Text variant="caption" color="neutral">
              {t('leases.signing.consentHint')}
            </Text>
          )}
          <Text variant="caption" color="neutral">
            {t('leases.signing.binding')}
          </Text>
        </Column>
      </ScrollView>
      <Divider />
      <SheetFooter>
        {isConsentRequired && <SwitchField control={control} name="hasConsented" label={t('leases.signing.consent')} />}
        <SubmitButton
          label={t('leases.signing.confirm')}
          form={form}
          command={command}
          isDisabled={!hasConsented || (method === 'draw' && !path)}
        />
      </SheetFooter>
    </>
  );
}
