import {
  findUnknownPlaceholder,
  formatPlaceholder,
  PLACEHOLDER_NAMES,
  renderLeaseText,
  type PlaceholderName,
  type TemplateFields,
} from '@rental/domain/leases';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '../../../ui/banner';
import { RowGroup } from '../../../ui/card';
import { TextField } from '../../../ui/form/text-field';
import type { Form } from '../../../ui/form/use-schema-form';
import { InlineButton } from '../../../ui/inline-button';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { CONTROL_HEIGHT } from '../../../ui/tokens';
import { LeaseTextCard } from '../lease-text-card';
import { useExampleSource } from './use-example-source';

/** The template's text, with the list of placeholders and the preview. */
export function TemplateTextField({ form: { control, setValue, trigger } }: { form: Form<TemplateFields> }): ReactNode {
  const { t } = useTranslation();
  const exampleSource = useExampleSource();
  const text = useWatch({ control, name: 'text' }) ?? '';
  const locale = useWatch({ control, name: 'locale' });
  const [selection, setSelection] = useState({ start: text.length, end: text.length });
  const [openSheet, setOpenSheet] = useState<'placeholders' | 'preview' | null>(null);

  function showPlaceholders(): void {
    Keyboard.dismiss();
    setOpenSheet('placeholders');
  }

  function insertPlaceholder(name: PlaceholderName): void {
    const prefix = text.slice(0, selection.start) + formatPlaceholder(name);
    setValue('text', prefix + text.slice(selection.end), { shouldDirty: true, shouldValidate: true });
    setSelection({ start: prefix.length, end: prefix.length });
    setOpenSheet(null);
  }

  async function showPreview(): Promise<void> {
    Keyboard.dismiss();
    if (await trigger('text')) {
      setOpenSheet('preview');
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="text"
        label={t('leases.templates.text')}
        hint={t('leases.templates.textHint')}
        invalidMessage={t('leases.templates.unknownPlaceholder', { placeholder: findUnknownPlaceholder(text) ?? '' })}
        multiline
        style={{ minHeight: 5 * CONTROL_HEIGHT }}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
      />
      <Row gap="none" justify="space-between" shouldWrap>
        <InlineButton icon="add" text={t('leases.templates.insert')} onPress={showPlaceholders} />
        <InlineButton icon="eye-outline" text={t('leases.templates.preview')} onPress={showPreview} />
      </Row>
      {openSheet === 'placeholders' && (
        <Sheet title={t('leases.templates.insert')} onClose={() => setOpenSheet(null)}>
          <RowGroup>
            {PLACEHOLDER_NAMES.map((name) => (
              <ListRow
                key={name}
                title={t(`leases.templates.placeholders.${name}`)}
                subtitle={formatPlaceholder(name)}
                trailing={null}
                onPress={() => insertPlaceholder(name)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'preview' && locale !== null && (
        <Sheet title={t('leases.templates.preview')} onClose={() => setOpenSheet(null)}>
          <Banner tone="neutral" message={t('leases.templates.previewHint')} />
          <LeaseTextCard body={renderLeaseText({ text, locale }, exampleSource)} />
        </Sheet>
      )}
    </>
  );
}
