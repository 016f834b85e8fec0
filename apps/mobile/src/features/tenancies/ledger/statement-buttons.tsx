import type { Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand, type Command } from '../../../data/use-command';
import { useServices } from '../../../data/use-runtime';
import { Button } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { Row } from '../../../ui/layout';
import { usePropertyDate } from '../use-property-date';

const mimeTypes = { pdf: 'application/pdf', csv: 'text/csv' };

function useShareCommand(tenancy: Tenancy, format: keyof typeof mimeTypes): Command<void> {
  const { t } = useTranslation();
  const { apiUrl, files } = useServices();
  const name = `${t('tenancies.statement.fileName', { date: usePropertyDate(tenancy) })}.${format}`;
  return useCommand(async (api) => {
    const urls = await api.tenancies.getStatementUrls({ id: tenancy.id });
    await files.shareDownload(apiUrl + urls[format], { name, mime: mimeTypes[format] });
  });
}

export function StatementButtons({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const pdf = useShareCommand(tenancy, 'pdf');
  const csv = useShareCommand(tenancy, 'csv');
  return (
    <>
      <ErrorBanner error={pdf.error ?? csv.error} />
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          flex={1}
          icon="share-outline"
          label={t('tenancies.statement.pdf')}
          isBusy={pdf.isRunning}
          onPress={pdf.run}
        />
        <Button variant="secondary" label={t('tenancies.statement.csv')} isBusy={csv.isRunning} onPress={csv.run} />
      </Row>
    </>
  );
}
