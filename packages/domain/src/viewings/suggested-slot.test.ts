import { suggestFirstSlot, suggestNextSlot } from './suggested-slot.ts';

const slot = { timeZone: 'America/Toronto', capacity: 4, videoUrl: 'https://video.example.com/room' };

test('the first slot is tomorrow at the property', () => {
  expect(suggestFirstSlot(new Date('2027-01-08T12:00:00Z'), 'Pacific/Auckland').date).toBe('2027-01-10');
});

test('the next slot repeats the previous one from its end', () => {
  const fields = suggestNextSlot({ ...slot, startsAt: '2027-01-12T14:00:00Z', endsAt: '2027-01-12T14:15:00Z' });

  expect(fields).toEqual({
    date: '2027-01-12',
    time: '09:15',
    durationMinutes: 15,
    capacity: 4,
    videoUrl: slot.videoUrl,
  });
});

test('the slot after one that ends at midnight is on the next day', () => {
  const fields = suggestNextSlot({ ...slot, startsAt: '2027-01-13T04:30:00Z', endsAt: '2027-01-13T05:00:00Z' });

  expect(fields).toMatchObject({ date: '2027-01-13', time: '00:00' });
});
