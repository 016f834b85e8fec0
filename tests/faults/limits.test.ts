import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { crc32, deflateRawSync } from 'node:zlib';
import {
  createClient,
  createEmail,
  createRenter,
  requestCode,
  setPassword,
} from '@rental/server/testing/factories/accounts';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument, createImage } from '@rental/server/testing/factories/documents';
import { createImportInput } from '@rental/server/testing/factories/imports';
import { createSentLease, createTemplate } from '@rental/server/testing/factories/leases';
import { createPdf } from '@rental/server/testing/factories/pdfs';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { getTestServer } from '@rental/server/testing/test-server';
import { Zip } from 'fflate';
import { printCounts, queryRows } from './inspection.ts';

const MEGABYTE = 1024 * 1024;

const deployment = getTestServer();
const memoryGrowthByLimit = {};
let server, professional;

beforeAll(async () => {
  server = await deployment.startProcess();
  professional = await createVerifiedProfessional();
  // Loads the PDF and table readers, whose code is not part of any measurement.
  await createDocument(professional, { content: await createPdf() });
  await createImportInput(professional);
});

afterAll(() => printCounts('Growth of peak memory in MB', memoryGrowthByLimit));

async function readPeakMegabytes() {
  const status = await readFile(`/proc/${server.child.pid}/status`, 'utf8');
  return Math.round(Number(/^VmHWM:\s+(\d+) kB/m.exec(status)[1]) / 1024);
}

/** Makes Linux set the server's peak resident size to the current one, and returns that size. */
async function resetPeakMegabytes() {
  await writeFile(`/proc/${server.child.pid}/clear_refs`, '5');
  return readPeakMegabytes();
}

/** Never ends the body, so only a server that refuses while it reads can respond. Rejects with the response's body. */
async function sendUnendingBody(method, path, sizeBytes) {
  const outgoingRequest = request(server.url + path, { method, headers: { 'content-type': 'application/json' } });
  outgoingRequest.write(Buffer.alloc(sizeBytes, ' '));
  const [response] = await once(outgoingRequest, 'response');
  const body = await json(response);
  outgoingRequest.destroy();
  throw body;
}

async function uploadUnendingFile() {
  const { url } = await professional.api.documents.createUpload({ id: randomUUID() });
  await sendUnendingBody('PUT', url, 15 * MEGABYTE + 1);
}

/** Declares 30,000 x 30,000 pixels, which would take 2.7 GB. */
async function uploadHugeImage() {
  const content = await createImage();
  const frameHeaderOffset = content.indexOf(Buffer.of(0xff, 0xc0));
  content.writeUInt16BE(30_000, frameHeaderOffset + 5);
  content.writeUInt16BE(30_000, frameHeaderOffset + 7);
  await createDocument(professional, { content });
}

async function uploadLongPdf() {
  await createDocument(professional, { content: await createPdf({ pageCount: 2000 }) });
}

async function uploadToFullAccount() {
  const renter = await createRenter();
  const { id } = await createDocument(renter);
  await queryRows('UPDATE document SET size_bytes = $1 WHERE id = $2', [2048 * MEGABYTE - 1, id]);
  await createDocument(renter);
}

/** The filled-in text would have 100 million characters. */
async function sendExpandingLease() {
  const { application } = await createApplicationScenario({ professional });
  const template = await createTemplate(professional, { text: '{{additionalTerms}} '.repeat(5000) });
  await createSentLease(professional, application, { templateId: template.id, additionalTerms: '租'.repeat(20_000) });
}

function importTable(content) {
  return createImportInput(professional, Buffer.from(content));
}

/** Compresses with zlib, which is many times faster here than fflate. */
function importZipBomb() {
  const content = Buffer.alloc(500 * MEGABYTE);
  const entry = { filename: 'xl/sharedStrings.xml', size: content.length, crc: crc32(content), compression: 8 };
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  zip.add(entry);
  entry.ondata(null, deflateRawSync(content, { level: 1 }), true);
  zip.end();
  return importTable(Buffer.concat(chunks));
}

async function repeatAction(count, action) {
  for (let index = 0; index < count; index += 1) {
    await action();
  }
}

function requestTooManyCodes() {
  const email = createEmail();
  return repeatAction(6, () => requestCode(email));
}

async function signInAfterWrongPasswords() {
  const { email } = await setPassword(await createRenter(), 'violet harbour tram');
  const signIn = (password) => createClient().accounts.signInWithPassword({ email, password, deviceName: 'Phone' });
  await repeatAction(10, () => expect(signIn('wrong')).rejects.toMatchObject({ code: 'CREDENTIALS_INVALID' }));
  await signIn('violet harbour tram');
}

/** Sends enough to pass the limit even if a new window starts meanwhile. */
async function sendTooManyMessages() {
  const { renter, thread } = await createThreadScenario({ professional });
  await repeatAction(241, () => sendMessage(renter, thread));
}

test.each([
  ['JSON body', 'PAYLOAD_TOO_LARGE', 100, () => sendUnendingBody('POST', '/api/email-codes', MEGABYTE + 1)],
  ['file size', 'FILE_NOT_ALLOWED', 100, uploadUnendingFile],
  ['image pixels', 'IMAGE_TOO_LARGE', 100, uploadHugeImage],
  ['PDF pages', 'PDF_TOO_LONG', 100, uploadLongPdf],
  ['account storage', 'STORAGE_FULL', 100, uploadToFullAccount],
  ['lease text', 'LEASE_TEXT_TOO_LONG', 100, sendExpandingLease],
  ['import rows', 'IMPORT_TOO_MANY_ROWS', 300, () => importTable('A,1\n'.repeat(3_500_000))],
  ['import columns', 'IMPORT_TOO_MANY_COLUMNS', 300, () => importTable('1,'.repeat(7_000_000))],
  ['unpacked import', 'IMPORT_TOO_LARGE', 300, importZipBomb],
  ['codes', 'CODE_LIMIT_REACHED', 100, requestTooManyCodes],
  ['wrong passwords', 'PASSWORD_LIMIT_REACHED', 300, signInAfterWrongPasswords],
  ['messages', 'MESSAGE_LIMIT_REACHED', 100, sendTooManyMessages],
])('the limit on %s refuses with %s within %i MB', async (limitName, code, maxMegabytes, exceedLimit) => {
  const initialMegabytes = await resetPeakMegabytes();

  await expect(exceedLimit()).rejects.toMatchObject({ code });

  memoryGrowthByLimit[limitName] = (await readPeakMegabytes()) - initialMegabytes;
  expect(memoryGrowthByLimit[limitName]).toBeLessThan(maxMegabytes);
});
