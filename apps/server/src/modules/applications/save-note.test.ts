import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { pullRecords } from '@rental/server/testing/pull-records';

test('a second note replaces the first', async () => {
  const { professional, application } = await createApplicationScenario();

  await professional.api.applications.saveNote({ id: application.id, text: 'Call back' });
  await professional.api.applications.saveNote({ id: application.id, text: 'Called' });

  expect(await pullRecords(professional, 'applicationNotes')).toEqual([{ id: application.id, text: 'Called' }]);
});

test("a note changes nothing in the renter's sync", async () => {
  const { professional, renter, application } = await createApplicationScenario();
  const pageBeforeNote = await renter.api.sync.pull({});

  await professional.api.applications.saveNote({ id: application.id, text: 'Second choice' });

  expect(await renter.api.sync.pull({})).toEqual(pageBeforeNote);
});
