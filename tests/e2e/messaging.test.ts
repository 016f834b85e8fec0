import { expect } from '@playwright/test';
import { createThreadScenario } from '@rental/server/testing/factories/conversations';
import { test } from './fixtures.ts';

test('check 10: a message that is written offline reaches the professional after reconnecting', async ({
  openPhone,
}) => {
  const { renter, professional, listing } = await createThreadScenario();
  const renterPhone = await openPhone({ user: renter, path: `/listings/${listing.id}` });
  const professionalPhone = await openPhone({ user: professional, path: '/messages' });

  await test.step('the renter writes without a network', async () => {
    await renterPhone.pressControl('Message');
    await renterPhone.fillField('Write a message', 'Can I see it on Friday?');
    await renterPhone.page.context().setOffline(true);
    await renterPhone.pressControl('Send');
    await expect(renterPhone.getText('waiting to send')).toBeVisible();
    await expect(professionalPhone.getText('No messages yet')).toBeVisible();
    await renterPhone.takeScreenshot('thread-offline');
  });

  await test.step('the professional gets the message when the renter reconnects', async () => {
    await renterPhone.page.context().setOffline(false);
    await professionalPhone.pressControl('Rita Okafor, Bright flat by the canal');
    await expect(renterPhone.page.getByLabel(/^Read, /)).toBeVisible();
  });

  await test.step('the reply appears in the open thread', async () => {
    await professionalPhone.fillField('Write a message', 'Friday at 5 works.');
    await professionalPhone.pressControl('Send');
    await expect(renterPhone.getText('Friday at 5 works.')).toBeVisible();
    await renterPhone.takeScreenshot('thread');
  });
});
