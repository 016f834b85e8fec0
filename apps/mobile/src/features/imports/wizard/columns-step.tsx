import {
  assignField,
  canCreateListings,
  IMPORT_FIELDS,
  type ImportField,
  type TableSummary,
} from '@rental/domain/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { Banner } from '../../../ui/banner';
import { RowGroup } from '../../../ui/card';
import { SwitchRow } from '../../../ui/form/switch-field';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { StatusChip } from '../../../ui/status-chip';
import { Text } from '../../../ui/text';
import { ChipGroup } from '../../../ui/toggle-chip';
import { ImportStepScreen } from './import-step-screen';

const MAX_SUBTITLE_LENGTH = 40;

interface TableColumn {
  index: number;
  title: string;
  samples: string[];
  field: ImportField | null;
}

function ColumnRows({ columns, onSelect }: { columns: TableColumn[]; onSelect(column: TableColumn): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {columns.map((column) => {
        const fieldLabel = column.field ? t(`imports.fields.${column.field}`) : undefined;
        const samplesText = column.samples.join(' · ');
        return (
          <ListRow
            key={column.index}
            title={column.title}
            subtitle={samplesText.length > MAX_SUBTITLE_LENGTH ? column.samples[0] : samplesText}
            statusText={fieldLabel}
            trailing={
              fieldLabel && (
                <Column style={{ maxWidth: '50%' }}>
                  <StatusChip tone="accent" label={fieldLabel} />
                </Column>
              )
            }
            onPress={() => onSelect(column)}
          />
        );
      })}
    </RowGroup>
  );
}

interface ColumnsStepProps {
  uploadId: string;
  fileName: string;
  summary: TableSummary;
  onChange(summary: TableSummary): void;
  onBack(): void;
  onContinue(): void;
}

export function ColumnsStep({
  uploadId,
  fileName,
  summary,
  onChange,
  onBack,
  onContinue,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const [selectedColumn, setSelectedColumn] = useState<TableColumn>();
  const inspect = useCommand((api, hasHeader: boolean) => api.imports.inspect({ id: uploadId, hasHeader }), {
    onSuccess: (nextSummary) => onChange(nextSummary),
  });
  const { mapping } = summary;
  const columns = summary.columns.map(({ name, samples }, index) => ({
    index,
    title: name || t('imports.columns.unnamed', { columnNumber: index + 1 }),
    samples,
    field: mapping[index] ?? null,
  }));
  const mappedColumns = columns.filter((column) => column.field);
  const unmappedColumns = columns.filter((column) => !column.field);
  const canCreate = canCreateListings(mapping);
  const canUpdate = mapping.includes('reference');
  const isIncomplete = !canCreate && !canUpdate;
  const fieldOptions = [
    { value: null, label: t('imports.columns.leaveOut') },
    ...IMPORT_FIELDS.map((value) => ({ value, label: t(`imports.fields.${value}`) })),
  ];

  return (
    <ImportStepScreen
      stepNumber={1}
      heading={t('imports.columns.heading')}
      message={t('imports.columns.message', { fileName, count: summary.rowCount })}
      banner={isIncomplete && <Banner tone="neutral" message={t('imports.columns.incomplete')} />}
      isDisabled={isIncomplete}
      command={inspect}
      onBack={onBack}
      onContinue={onContinue}
    >
      {!canCreate && canUpdate && <Banner tone="neutral" message={t('imports.columns.updateOnly')} />}
      {mappedColumns.length > 0 && <ColumnRows columns={mappedColumns} onSelect={setSelectedColumn} />}
      {mapping.includes('rooms') && !mapping.includes('beds') && (
        <Banner tone="neutral" message={t('imports.columns.roomsHint')} />
      )}
      <SwitchRow label={t('imports.columns.hasHeader')} isOn={summary.hasHeader} onChange={inspect.run} />
      {unmappedColumns.length > 0 && (
        <Section title={t('imports.columns.leftOut')}>
          <ColumnRows columns={unmappedColumns} onSelect={setSelectedColumn} />
        </Section>
      )}
      {selectedColumn && (
        <Sheet title={selectedColumn.title} onClose={() => setSelectedColumn(undefined)}>
          <Text color="neutral">{selectedColumn.samples.join(' · ')}</Text>
          <ChipGroup
            label={t('imports.columns.choose')}
            options={fieldOptions}
            value={selectedColumn.field}
            onChange={(field) => {
              onChange({ ...summary, mapping: assignField(mapping, selectedColumn.index, field) });
              setSelectedColumn(undefined);
            }}
          />
        </Sheet>
      )}
    </ImportStepScreen>
  );
}
