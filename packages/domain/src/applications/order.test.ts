import { sortOpenFirst } from './order.ts';

test('an offer precedes the other open applications, which precede the closed ones', () => {
  const applications = ['declined', 'submitted', 'draft', 'offered'].map((status) => ({ status }));

  expect(sortOpenFirst(applications).map(({ status }) => status)).toEqual([
    'offered',
    'submitted',
    'draft',
    'declined',
  ]);
});
