import { readFile } from 'node:fs/promises';
import { createImage, uploadContent } from '@rental/server/testing/factories/documents';
import {
  addReportPhoto,
  confirmReport,
  createReportScenario,
  pullReport,
  startReport,
} from '@rental/server/testing/factories/inspections';
import { createPdf } from '@rental/server/testing/factories/pdfs';
import { pullRecords } from '@rental/server/testing/pull-records';
import { downloadDocument, readPdfText } from '@rental/server/testing/read-pdf';
import { getTestServer, setCurrentTime } from '@rental/server/testing/test-server';

let renter, professional, tenancy, reportId, room;

async function prepareReport() {
  ({ renter, professional, tenancy, reportId, room } = await createReportScenario());
}

function readStoredPhoto({ photoId }) {
  return readFile(`${getTestServer().fileDirectory}/private/condition-reports/${photoId}.full`);
}

const saveRemark = () => renter.api.inspections.saveRemark({ ...room, remark: 'The tap *drips*' });
const edits = [
  ['a note', () => professional.api.inspections.saveRoom({ ...room, name: 'Kitchen', condition: 'good', notes: '' })],
  ['a remark', saveRemark],
  ['a photo', () => addReportPhoto(renter, room)],
  ["a room's removal", () => professional.api.inspections.removeRoom(room)],
];

describe('an open report', () => {
  beforeEach(prepareReport);

  test.each(edits)('loses its confirmation after %s', async (_, editReport) => {
    await confirmReport(professional, reportId);

    await editReport();

    expect(await pullReport(professional, reportId)).toMatchObject({ ownerConfirmedAt: null });
  });

  test('keeps its confirmation after a repeated edit', async () => {
    await saveRemark();
    await confirmReport(professional, reportId);

    await saveRemark();

    expect(await pullReport(professional, reportId)).toMatchObject({ ownerConfirmedAt: expect.any(String) });
  });

  test('tells the party whose confirmation an edit cleared', async () => {
    await confirmReport(professional, reportId);

    await saveRemark();

    expect(await pullRecords(professional, 'notifications')).toContainEqual(
      expect.objectContaining({ type: 'condition_report_changed', path: `/condition-reports/${reportId}` }),
    );
  });

  test('refuses a confirmation of an earlier revision', async () => {
    const { revision } = await pullReport(professional, reportId);
    await saveRemark();

    await expect(professional.api.inspections.confirm({ reportId, revision })).rejects.toMatchObject({
      code: 'CONDITION_REPORT_CHANGED',
    });
  });

  test('refuses a confirmation while a room is unchecked', async () => {
    const report = await startReport(renter, tenancy, 'move_out');

    await expect(confirmReport(renter, report.id)).rejects.toMatchObject({ code: 'CONDITION_REPORT_INCOMPLETE' });
  });

  test("keeps a room that holds the other party's remark", async () => {
    await saveRemark();

    await expect(professional.api.inspections.removeRoom(room)).rejects.toMatchObject({ code: 'ROOM_HAS_REMARKS' });
  });

  test('refuses an edit once its tenancy is closed', async () => {
    await getTestServer().context.pool.query('UPDATE tenancy SET closed_date = start_date WHERE id = $1', [tenancy.id]);

    await expect(saveRemark()).rejects.toMatchObject({ code: 'CONDITION_REPORT_CLOSED' });
  });

  test('keeps its author when the other party starts it too', async () => {
    expect(await startReport(renter, tenancy, 'move_in')).toMatchObject({ id: reportId, authorId: professional.id });
  });
});

describe('a photo', () => {
  beforeEach(prepareReport);

  test('is encrypted at rest', async () => {
    const photo = await addReportPhoto(renter, room);
    const { dataUrl } = await professional.api.inspections.getPhoto({ ...photo, size: 'full' });

    expect((await readStoredPhoto(photo)).includes(Buffer.from(dataUrl.split(',')[1], 'base64'))).toBe(false);
  });

  test('is not listed in the Vault', async () => {
    const expectedDocuments = await pullRecords(renter, 'documents');

    await addReportPhoto(renter, room);

    expect(await pullRecords(renter, 'documents')).toEqual(expectedDocuments);
  });

  test('is added once by a retried request', async () => {
    const input = { ...room, uploadId: await uploadContent(renter, await createImage()) };

    await renter.api.inspections.addPhoto(input);
    await renter.api.inspections.addPhoto(input);

    expect((await pullReport(renter, reportId)).rooms[0].photos).toHaveLength(1);
  });

  test('loses its file when it is removed', async () => {
    const photo = await addReportPhoto(renter, room);

    await renter.api.inspections.removePhoto(photo);
    await getTestServer().runQueuedJobs();

    await expect(readStoredPhoto(photo)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test("cannot be read through another tenancy's report", async () => {
    const { photoId } = await addReportPhoto(renter, room);
    const other = await createReportScenario();

    await expect(
      other.renter.api.inspections.getPhoto({ reportId: other.reportId, photoId, size: 'full' }),
    ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('cannot be a PDF', async () => {
    const uploadId = await uploadContent(renter, await createPdf());

    await expect(renter.api.inspections.addPhoto({ ...room, uploadId })).rejects.toMatchObject({
      code: 'FILE_NOT_ALLOWED',
    });
  });
});

describe('a report that both parties confirmed', () => {
  let report;

  beforeAll(async () => {
    await prepareReport();
    await saveRemark();
    await addReportPhoto(renter, room);
    await confirmReport(renter, reportId);
    await confirmReport(professional, reportId);
    await getTestServer().runQueuedJobs();
    report = await pullReport(renter, reportId);
  });

  test.each(edits)('refuses %s', async (_, editReport) => {
    await expect(editReport()).rejects.toMatchObject({ code: 'CONDITION_REPORT_CLOSED' });
  });

  test("is in the renter's Vault with the owner's notes", async () => {
    expect(await readPdfText(renter, report.renterDocumentId)).toContain('Scratched worktop');
  });

  test("is in the owner's Vault with the renter's remark", async () => {
    expect(await readPdfText(professional, report.ownerDocumentId)).toContain('The tap *drips*');
  });

  test('embeds its photo in the PDF', async () => {
    expect((await downloadDocument(renter, report.renterDocumentId)).includes('/DCTDecode')).toBe(true);
  });

  test('gives its rooms to a move-out report that starts after the tenancy has ended', async () => {
    await setCurrentTime('2028-02-10T12:00:00.000Z');
    await getTestServer().runScheduledJob('end-expired-tenancies');

    const { rooms } = await startReport(renter, tenancy, 'move_out');

    expect(rooms).toEqual([{ id: room.roomId, name: 'Kitchen', condition: null, notes: '', remark: '', photos: [] }]);
  });
});
