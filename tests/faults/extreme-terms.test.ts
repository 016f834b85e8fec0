import { randomUUID } from 'node:crypto';
import { MAX_FEE_COUNT } from '@rental/domain/listings';
import { MAX_AMOUNT } from '@rental/domain/values';
import { downloadFile } from '@rental/server/testing/factories/documents';
import { createTenancy, recordAmount } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

const HIGHEST_FEE = { label: 'Service', amount: MAX_AMOUNT, frequency: 'monthly' };
const AMOUNTS = {
  lowest: { rent: 1, deposit: 0, fees: [] },
  highest: { rent: MAX_AMOUNT, deposit: MAX_AMOUNT, fees: Array(MAX_FEE_COUNT).fill(HIGHEST_FEE) },
};

const deployment = getTestServer();

beforeAll(() => deployment.startProcess());

test.each([
  ['lowest', '1900-01-01', '1900-01-02'],
  ['highest', '1900-01-31', null],
  ['highest', '2190-01-01', '2199-12-31'],
  ['lowest', '2199-12-28', null],
])(
  'a lease with the %s amounts from %s to %s can be signed, paid, exported and synced',
  async (limit, startDate, endDate) => {
    const { fees, ...amounts } = AMOUNTS[limit];
    const offer = { ...amounts, startDate, endDate, dueDay: 28 };
    const { renter, professional, tenancy, payments } = await createTenancy({ listing: { ...amounts, fees }, offer });

    await professional.api.tenancies.markReceived({ id: randomUUID(), paymentId: payments.at(-1).id });
    await recordAmount(professional, payments[0], { amount: MAX_AMOUNT });
    await deployment.runQueuedJobs();
    const { pdf, csv } = await renter.api.tenancies.getStatementUrls({ id: tenancy.id });
    const { url: exportUrl } = await renter.api.privacy.createExportUrl();
    await Promise.all([pdf, csv, exportUrl].map(downloadFile));

    expect(await pullRecords(renter, 'leases')).toMatchObject([{ renterDocumentId: expect.any(String) }]);
  },
);
