import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { pressControl } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { startTestRuntime } from '@rental/mobile/testing/start-test-runtime';
import { createThreadScenario, markReadUpTo, sendMessage } from '@rental/server/testing/factories/conversations';
import { getTestServer } from '@rental/server/testing/test-server';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

const MESSAGE_COUNT = 10_000;
let renter, professional, thread, device, database, querySpy;

/** Writes the messages directly, since the API allows 120 a minute. */
async function insertMessages(conversationId) {
  await getTestServer().context.pool.query(
    `WITH inserted AS (
       INSERT INTO message (id, conversation_id, sequence, sender_id, text, sent_at, read_at)
       SELECT gen_random_uuid(), $1, n, $2, 'Message ' || n, '2027-01-08T12:00Z', '2027-01-08T12:00Z'
       FROM generate_series(2, $4::integer) AS n
       RETURNING id, sequence
     ), counter AS (
       UPDATE sync_counter SET version = version + $4 WHERE user_id = $3 RETURNING version
     )
     INSERT INTO sync_change SELECT $3, 'messages', id, version - $4 + sequence FROM inserted, counter`,
    [conversationId, renter.id, professional.id, MESSAGE_COUNT],
  );
}

beforeAll(async () => {
  ({ renter, professional, thread } = await createThreadScenario());
  await insertMessages((await sendMessage(renter, thread)).conversationId);
  device = createFakeDevice();
  (await startTestRuntime(device, professional)).stop();
  database = await device.openDatabase();
  querySpy = jest.spyOn(database, 'query');
});

beforeEach(async () => {
  await renderApp({ device });
  await screen.findByText('Recent messages');
  querySpy.mockClear();
  await pressControl('Rita Okafor, Bright flat by the canal');
  await screen.findByText(`Message ${MESSAGE_COUNT - 1}`);
});

/** Returns the SELECT statements on messages since the thread was opened, with the number of rows of each. */
async function getMessageReads() {
  const reads = querySpy.mock.calls.map(async ([statement, parameters], index) => {
    const rows = await querySpy.mock.results[index].value;
    return { statement, parameters, rowCount: rows.length };
  });
  return (await Promise.all(reads)).filter(({ statement }) => /^SELECT.*'messages'/s.test(statement));
}

/** Each render of a row gives its text a new style array, so the arrays identify the renders. */
function getRowRenders() {
  return screen.getAllByText(/^Message \w+$/).map((text) => text.props.style);
}

function countRendersSince(earlierRenders) {
  return getRowRenders().filter((render) => !earlierRenders.includes(render)).length;
}

test('opening it reads at most 100 messages', async () => {
  const rowCount = (await getMessageReads()).reduce((sum, read) => sum + read.rowCount, 0);

  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThanOrEqual(100);
});

test('its messages are read from an index, without a sort', async () => {
  const [{ statement, parameters }] = await getMessageReads();

  const plan = await database.query(`EXPLAIN QUERY PLAN ${statement}`, parameters);

  expect(plan).toMatchObject([{ detail: expect.stringMatching(/^SEARCH .* messages_by_conversationId_sequence/) }]);
});

test('it mounts at most 40 rows', () => {
  expect(getRowRenders().length).toBeLessThanOrEqual(40);
});

test('scrolling to the top loads older messages', async () => {
  const [list] = screen.container.queryAll((element) => element.props.maintainVisibleContentPosition).slice(-1);

  await fireEvent(list, 'scrollBeginDrag', { nativeEvent: { contentOffset: { x: 0, y: 3000 } } });
  await fireEvent.scroll(list, {
    nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: { width: 390, height: 4000 } },
  });

  await waitFor(async () => expect((await getMessageReads()).at(-1).rowCount).toBeGreaterThan(50));
});

test('typing renders no row again', async () => {
  const renders = getRowRenders();

  await userEvent.type(screen.getByLabelText('Write a message'), 'Hello');

  expect(countRendersSince(renders)).toBe(0);
});

test('a new message renders at most two rows', async () => {
  const renders = getRowRenders();

  await sendMessage(renter, thread, { text: 'Message new' });
  await screen.findByText('Message new');

  expect(countRendersSince(renders)).toBeLessThanOrEqual(2);
});

test('a read mark renders only its own row again', async () => {
  const message = await sendMessage(professional, thread, { text: 'Message own' });
  await screen.findByLabelText(/^Sent, /);
  const renders = getRowRenders();

  await markReadUpTo(renter, message);
  await screen.findByLabelText(/^Read, /);

  expect(countRendersSince(renders)).toBe(1);
});
