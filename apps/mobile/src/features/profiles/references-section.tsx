import { MAX_REFERENCE_COUNT, type ProfileFacts } from '@rental/domain/profiles';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/form/text-field';
import type { FormControl } from '../../ui/form/use-schema-form';
import { InlineButton } from '../../ui/inline-button';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function ReferencesSection({ control }: { control: FormControl<ProfileFacts> }): ReactNode {
  const { t } = useTranslation();
  const references = useFieldArray({ control, name: 'references' });
  return (
    <Section title={t('profiles.references.title')}>
      {references.fields.length === 0 && <Text color="neutral">{t('profiles.references.hint')}</Text>}
      {references.fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`references.${index}.name`}
            label={t('profiles.references.name')}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name={`references.${index}.relation`}
            label={t('profiles.references.relation')}
          />
          <TextField
            control={control}
            name={`references.${index}.contact`}
            label={t('profiles.references.contact')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <InlineButton
            icon="trash-outline"
            text={t('profiles.references.remove')}
            onPress={() => references.remove(index)}
          />
        </Card>
      ))}
      {references.fields.length < MAX_REFERENCE_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('profiles.references.add')}
          onPress={() => references.append({ name: '', relation: '', contact: '' })}
        />
      )}
    </Section>
  );
}
