import { pickDate, pressControl } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createLeaseScenario, signLease } from '@rental/server/testing/factories/leases';
import { pullRecords } from '@rental/server/testing/pull-records';
import { fireEvent, screen } from '@testing-library/react-native';

const CONSENT_LABEL = 'I agree to electronic signatures and records';

async function openLease(party, options) {
  const scenario = await createLeaseScenario(options);
  const device = await renderApp({ user: scenario[party], path: `/leases/${scenario.lease.id}` });
  return { ...scenario, device };
}

/** Draws on a pad that is 300 points wide, which is half of a signature's coordinate space. */
async function drawStroke(start, end) {
  const pad = await screen.findByLabelText('Signature pad');
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300, height: 120 } } });
  await fireEvent(pad, 'responderGrant', { nativeEvent: { locationX: start.x, locationY: start.y } });
  await fireEvent(pad, 'responderMove', { nativeEvent: { locationX: end.x, locationY: end.y } });
  await fireEvent(pad, 'responderRelease');
}

describe('the offer form', () => {
  async function openOfferForm() {
    const { professional, application } = await createApplicationScenario({ listing: { rent: 150_000 } });
    await renderApp({ user: professional, path: `/applications/${application.id}` });
    await pressControl('Offer');
    return professional;
  }

  test("sends a year at the listing's rent from the chosen start date", async () => {
    const professional = await openOfferForm();

    await pickDate('Start date', '2027-03-15');
    await pressControl('Send lease');
    await screen.findByText('Sent. Waiting for Rita Okafor to sign.');

    expect(await pullRecords(professional, 'leases')).toMatchObject([
      { startDate: '2027-03-15', endDate: '2028-03-14', dueDay: 15, rent: 150_000 },
    ]);
  });

  test('explains a chosen last day that precedes the start date', async () => {
    await openOfferForm();

    await pickDate('Last day', '2027-02-20');
    await pickDate('Start date', '2027-03-15');
    await pressControl('Send lease');

    expect(await screen.findByText(/^Choose a day after the start date/)).toBeOnTheScreen();
  });
});

describe('signing', () => {
  test('stores a drawing scaled and kept within the pad', async () => {
    const { renter } = await openLease('renter');

    await pressControl('Sign');
    await drawStroke({ x: 10, y: 20.2 }, { x: 340, y: -5 });
    await pressControl(CONSENT_LABEL);
    await pressControl('Confirm and sign');
    await screen.findByText(/^You've signed/);

    expect(await pullRecords(renter, 'leases')).toMatchObject([
      { renterSignature: { name: 'Rita Okafor', path: 'M20 40L20 40L600 0' } },
    ]);
  });

  test('stays disabled without consent', async () => {
    await openLease('renter');

    await pressControl('Sign');
    await pressControl('Type');

    expect(screen.getByRole('button', { name: 'Confirm and sign' })).toBeDisabled();
  });

  test('takes two taps with a saved signature', async () => {
    const earlier = await createLeaseScenario();
    await signLease(earlier.renter, earlier.lease, { path: 'M1 2L3 4' });
    const { renter, lease } = await openLease('renter', { renter: earlier.renter });

    await pressControl('Sign');
    await pressControl('Confirm and sign');
    await screen.findByText(/^You've signed/);

    const signedLease = (await pullRecords(renter, 'leases')).find(({ id }) => id === lease.id);
    expect(signedLease.renterSignature.path).toBe('M1 2L3 4');
  });

  test('needs a connection', async () => {
    const { device } = await openLease('renter');
    await screen.findByRole('button', { name: 'Sign' });

    device.network.setState('offline');

    expect(await screen.findByText("You're offline — try again when connected")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
  });
});

test('the review shows prorated payments around the full ones', async () => {
  await openLease('renter', { offer: { startDate: '2027-01-15', endDate: '2028-01-14', rent: 150_000, dueDay: 1 } });

  const texts = await screen.findAllByText(/^(€822.58|11 monthly payments|€677.42)$/);

  expect(texts.map((text) => text.props.children)).toEqual(['€822.58', '11 monthly payments', '€677.42']);
});

test.each([
  ['renter', 'Decline lease'],
  ['professional', 'Void lease'],
])('the %s cancels a lease with "%s"', async (party, label) => {
  await openLease(party);

  await pressControl(label);

  expect(await screen.findByText(/^This lease was cancelled/)).toBeOnTheScreen();
});

test('a voided lease is offered again without retyping its terms', async () => {
  const offer = { endDate: '2027-07-31', dueDay: 5, additionalTerms: 'No smoking.' };
  const { professional } = await openLease('professional', { offer });

  await pressControl('Void lease');
  await pressControl('Change and offer again');
  await pressControl('Send lease');

  await screen.findByText('Sent. Waiting for Rita Okafor to sign.');
  expect(await pullRecords(professional, 'leases')).toContainEqual(
    expect.objectContaining({ ...offer, status: 'sent' }),
  );
});
