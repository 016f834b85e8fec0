import { scrubEvent } from './scrub-event.ts';

const email = 'rita@example.com';

test.each([
  ['an unknown field', { request: { data: email } }],
  ['an unknown tag', { tags: { email } }],
  ['an object in place of an allowed value', { release: { email } }],
  ['a breadcrumb of another category', { breadcrumbs: [{ category: 'console', message: email }] }],
  ["an exception's message", { exception: { values: [{ value: email }] } }],
  ['a local variable', { exception: { values: [{ stacktrace: { frames: [{ vars: { email } }] } }] } }],
  [
    'a frame that was parsed from the message',
    { exception: { values: [{ value: `Refused\n at ${email}`, stacktrace: { frames: [{ filename: email }] } }] } },
  ],
])('drops %s', (_description, event) => {
  expect(JSON.stringify(scrubEvent(event, {}))).not.toContain(email);
});

test('keeps the type and the frames of an exception', () => {
  const exception = { type: 'TypeError', stacktrace: { frames: [{ filename: 'sync.ts', lineno: 7, colno: 3 }] } };

  expect(scrubEvent({ exception: { values: [exception] } }, {}).exception).toEqual({ values: [exception] });
});

test.each([
  ['SERVICE_UNAVAILABLE', 'SERVICE_UNAVAILABLE'],
  [email, undefined],
])('the error code %s gives the tag %s', (code, errorCode) => {
  expect(scrubEvent({}, { originalException: { code } }).tags).toEqual({ errorCode });
});
