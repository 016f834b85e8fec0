import { expect } from '@playwright/test';
import { createVerifier } from '@rental/server/testing/factories/accounts';
import { createImage } from '@rental/server/testing/factories/documents';
import { test } from './fixtures.ts';

async function signUp(phone, mailer, { email, role, name }) {
  await phone.fillField('Email', email);
  await phone.takeScreenshot('journey-01-welcome');
  await phone.pressControl('Email me a code');
  await phone.getControl('Continue').waitFor();
  await phone.fillField('Code', mailer.getLatestCode(email));
  await phone.takeScreenshot('journey-02-code');
  await phone.pressControl('Continue');
  await phone.pressControl(role);
  await phone.fillField('Full name', name);
  await phone.takeScreenshot('journey-03-role');
  await phone.pressControl('Create account');
}

async function uploadImage(phone, name) {
  await phone.pickFiles([{ name, content: await createImage(900, 600) }]);
}

async function signLease(phone) {
  await phone.pressControl('Sign');
  await phone.pressControl('Type');
  await phone.pressControl('I agree to electronic signatures and records');
  await phone.takeScreenshot('journey-14-signing');
  await phone.pressControl('Confirm and sign');
  await phone.getControl('Confirm and sign').waitFor({ state: 'hidden' });
}

test('a renter goes from sign-up to the first rent due', async ({ openPhone, server }) => {
  const owner = await openPhone();
  const renter = await openPhone();

  await test.step('a professional signs up and submits a verification', async () => {
    await signUp(owner, server.mailer, { email: 'paul@example.com', role: 'Professional', name: 'Paul Weber' });
    for (const [index, label] of ['ID document', 'Selfie'].entries()) {
      await owner.pressControl(label);
      await uploadImage(owner, `${label}.jpg`);
      await expect(owner.page.getByText('Added. Tap to replace.')).toHaveCount(index + 1);
    }
    await owner.pressControl('Continue');
    await owner.pressControl('Licence');
    await uploadImage(owner, 'Licence.jpg');
    await owner.getText('Added. Tap to replace.').waitFor();
    await owner.fillField('Licence number', 'B-34C-20417');
    await owner.fillField('Licensing region', 'Berlin');
    await owner.takeScreenshot('journey-04-verification');
    await owner.pressControl('Submit for review');
    await expect(owner.getText('Verification pending')).toBeVisible();
  });

  await test.step('a verifier approves it', async () => {
    const verifier = await openPhone({ user: await createVerifier() });
    await verifier.pressControl('Paul Weber');
    await verifier.getControl('Approve').waitFor();
    await verifier.takeScreenshot('journey-05-submission');
    await verifier.pressControl('Approve');
  });

  await test.step('the professional publishes a listing', async () => {
    await owner.pressControl('Go to your listings');
    await owner.pressControl('New listing');
    await owner.pickOption('City', 'berl', /^Berlin/);
    await owner.fillField('Street address', 'Paul-Lincke-Ufer 12');
    await owner.pressControl('Continue');
    await owner.fillField('Bedrooms', '2');
    await owner.pressControl('Continue');
    await owner.pressControl('Balcony');
    await owner.pressControl('Continue');
    await owner.fillField('Monthly rent', '1.400');
    await owner.fillField('Deposit', '2800');
    await owner.pickDate('Available from', '2027-02-01');
    await owner.pressControl('Continue');
    await owner.pressControl('Add photos');
    await uploadImage(owner, 'living-room.jpg');
    await owner.fillField('Title', 'Canal flat');
    await owner.takeScreenshot('journey-06-editor');
    await owner.pressControl('Save draft');
    await owner.pressControl('Publish');
    await owner.getControl('Archive').waitFor();
  });

  await test.step('a renter signs up and finds it', async () => {
    await signUp(renter, server.mailer, { email: 'rita@example.com', role: 'Renter', name: 'Rita Okafor' });
    await renter.pickOption('City', 'berl', /^Berlin/);
    await renter.pressControl('Continue');
    await renter.fillField('Maximum rent', '1500');
    await renter.pressControl('Continue');
    await renter.pickDate('Move-in date', '2027-02-01');
    await renter.takeScreenshot('journey-07-preferences');
    await renter.pressControl('Show matches');
    await renter.pressControl('Canal flat');
  });

  await test.step('the renter adds what is missing and applies', async () => {
    await renter.pressControl('Apply');
    await renter.getControl('Date of birth').waitFor();
    await renter.takeScreenshot('journey-08-readiness');
    await renter.pressControl('Date of birth');
    await renter.fillField('Phone', '+49 171 3920042');
    await renter.pickDate('Date of birth', '1994-05-17');
    await renter.fillField('Current address', 'Weserstraße 40, Berlin');
    await renter.fillField('Employer or occupation', 'Nurse');
    await renter.fillField('Monthly income', '4200');
    await renter.fillField('Occupants', '2');
    await renter.takeScreenshot('journey-09-profile');
    await renter.pressControl('Save');
    for (const label of [/^ID document/, /income/i]) {
      await renter.pressControl(label);
      await uploadImage(renter, 'scan.jpg');
      await renter.page.getByRole('dialog').waitFor({ state: 'hidden' });
    }
    await renter.takeScreenshot('journey-10-application');
    await renter.pressControl('Submit');
    await expect(renter.getText('Submitted')).toBeVisible();
  });

  await test.step('the professional offers a lease', async () => {
    await owner.pressControl('Rita Okafor');
    await owner.pressControl('Shortlist');
    await owner.takeScreenshot('journey-11-applicant');
    await owner.pressControl('Offer');
    await owner.getControl('Send lease').waitFor();
    await owner.takeScreenshot('journey-12-offer');
    await owner.pressControl('Send lease');
  });

  await test.step('both sign', async () => {
    await renter.pressControl('Review the lease');
    await renter.getControl('Sign').waitFor();
    await renter.takeScreenshot('journey-13-lease');
    await signLease(renter);
    await signLease(owner);
  });

  await test.step('the renter opens the app on Home, with the rent due', async () => {
    await renter.page.goto(process.env.PREVIEW_URL);
    await expect(renter.getText(/due 1\.? Feb 2027/)).toBeVisible();
    await renter.takeScreenshot('journey-15-home');
  });
});
