import { fillField, pickOption, pressControl, waitUntilTextIsGone } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createImage } from '@rental/server/testing/factories/documents';
import { confirmReport, createReportScenario, pullReport } from '@rental/server/testing/factories/inspections';
import { createLeaseScenario, createRenewal, createTemplate, signLease } from '@rental/server/testing/factories/leases';
import { createTenancy, pullPayments } from '@rental/server/testing/factories/tenancies';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { fireEvent, screen, within } from '@testing-library/react-native';

describe('signing', () => {
  test('the second signature leads to the PDF', async () => {
    const { renter, professional, lease } = await createLeaseScenario();
    await signLease(renter, lease);
    await renderApp({ user: professional, path: `/leases/${lease.id}` });

    await pressControl('Sign');
    await pressControl('Type');
    await pressControl('I agree to electronic signatures and records');
    await pressControl('Confirm and sign');
    await screen.findByText(/^Being prepared/);
    await getTestServer().runQueuedJobs();
    await pressControl('Signed PDF');

    expect(await screen.findByText(/^Page 1 of/)).toBeOnTheScreen();
  });

  test('Home leads to the PDF', async () => {
    const { renter } = await createTenancy();
    await getTestServer().runQueuedJobs();
    await renderApp({ user: renter });

    await pressControl('Signed PDF');

    expect(await screen.findByText(/^Page 1 of/)).toBeOnTheScreen();
  });
});

describe('the offer form', () => {
  async function openOfferForm() {
    const { professional, application } = await createApplicationScenario();
    await createTemplate(professional, { name: 'Mietvertrag', text: 'Mieterin: {{renterName}}' });
    await renderApp({ user: professional, path: `/offer/${application.id}` });
  }

  test('sends an open-ended lease', async () => {
    await openOfferForm();

    await pressControl('No end date');
    await pressControl('Send lease');

    expect(await screen.findByText(/and has no end date/)).toBeOnTheScreen();
  });

  test("sends a lease from the professional's template", async () => {
    await openOfferForm();

    await pickOption('Template', 'Mietvertrag');
    await pressControl('Send lease');

    expect(await screen.findByText('Mieterin: Rita Okafor')).toBeOnTheScreen();
  });
});

describe('the template editor', () => {
  async function writeTemplate(text) {
    const professional = await createVerifiedProfessional();
    await renderApp({ user: professional, path: '/lease-templates' });
    await pressControl('New template');
    await fillField('Template name', 'Bail');
    await fillField('Lease text', text);
    return professional;
  }

  test('saves a placeholder that was inserted at the cursor', async () => {
    const professional = await writeTemplate('Dès le .');

    await fireEvent(screen.getByLabelText('Lease text'), 'selectionChange', {
      nativeEvent: { selection: { start: 7, end: 7 } },
    });
    await pressControl('Insert a placeholder');
    await pressControl('Start date');
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Bail' });

    expect(await pullRecords(professional, 'leaseTemplates')).toMatchObject([{ text: 'Dès le {{startDate}}.' }]);
  });

  test('previews the text in the chosen language', async () => {
    await writeTemplate('Dès le {{startDate}}.');

    await pickOption('Language', 'Swiss French');
    await pressControl('Preview');

    expect(await screen.findByText('Dès le 1 mars 2030.')).toBeOnTheScreen();
  });

  test('refuses an unknown placeholder by name', async () => {
    await writeTemplate('Loyer : {{loyer}}');

    await pressControl('Save');

    expect(await screen.findByText(/^\{\{loyer\}\} isn't a placeholder/)).toBeOnTheScreen();
  });
});

describe('renewal', () => {
  test('the owner renews at a new rent with the saved signature', async () => {
    const { renter, professional, tenancy } = await createTenancy();
    await renderApp({ user: professional, path: `/tenancies/${tenancy.id}` });

    await pressControl('Offer a renewal');
    await fillField('Monthly rent', '1450');
    await pressControl('Send renewal');
    await screen.findByText(/^Sent. Waiting for/);
    await signLease(
      renter,
      (await pullRecords(renter, 'leases')).find(({ status }) => status === 'sent'),
    );
    await pressControl('Sign');
    await pressControl('Confirm and sign');
    await screen.findByText('Signed by both of you.');

    expect((await pullPayments(renter, tenancy)).at(-1)).toMatchObject({ dueDate: '2029-01-01', amount: 145_000 });
  });

  test('the renter signs from Home with the saved signature', async () => {
    const { renter, professional, lease } = await createTenancy();
    await createRenewal(professional, lease);
    await renderApp({ user: renter });

    await pressControl('Read and sign');
    await pressControl('Sign');
    await pressControl('Confirm and sign');

    expect(await screen.findByText(/^You've signed/)).toBeOnTheScreen();
  });
});

describe('the condition report', () => {
  test('the renter describes a room from Home', async () => {
    const { renter, professional } = await createTenancy();
    const device = await renderApp({ user: renter });

    await pressControl('Move-in report');
    await pressControl('Start the report');
    await fireEvent.press(within(await screen.findByLabelText('Hall')).getByRole('radio', { name: 'Damaged' }));
    await screen.findByText('Rooms checked: 1 of 5');
    await pressControl('Describe Hall');
    await fillField('Notes', 'Cracked mirror');
    await pressControl('Save');
    await waitUntilTextIsGone('Remove room');
    device.files.setNextPick([{ name: 'mirror.jpg', content: await createImage() }]);
    await pressControl('Add photos of Hall');
    await pressControl('Take a photo');
    await screen.findByRole('button', { name: 'Hall, photo 1' });

    const [report] = await pullRecords(professional, 'conditionReports');
    expect(report.rooms[0]).toMatchObject({
      condition: 'damaged',
      notes: 'Cracked mirror',
      photos: [{ uploaderId: renter.id }],
    });
  });

  test('a report with a remark becomes a PDF once both have confirmed', async () => {
    const { renter, professional, reportId } = await createReportScenario();
    await renderApp({ user: renter });

    await pressControl('Move-in report');
    await pressControl('Remark on Kitchen');
    await fillField('Your remark', 'The tap drips');
    await pressControl('Save');
    await screen.findByText('Remark from Rita Okafor');
    await confirmReport(professional, reportId);
    await pressControl('Confirm report');
    await pressControl('I confirm');
    await screen.findByText(/^Confirmed by both of you/);
    await getTestServer().runQueuedJobs();
    await pressControl('Report PDF');

    expect(await screen.findByLabelText('Page 1 of 1')).toBeOnTheScreen();
  });

  test('a change behind the confirmation sheet is not confirmed', async () => {
    const { renter, professional, reportId, room } = await createReportScenario();
    await renderApp({ user: renter, path: `/condition-reports/${reportId}` });
    await pressControl('Confirm report');

    await professional.api.inspections.saveRoom({ ...room, name: 'Kitchen', condition: 'good', notes: '' });
    await waitUntilTextIsGone('Scratched worktop');
    await pressControl('I confirm');
    await screen.findByText(/^The report has just changed/);

    expect(await pullReport(renter, reportId)).toMatchObject({ renterConfirmedAt: null });
  });

  test('the move-out report shows each room as it was at move-in', async () => {
    const { renter, professional, tenancy, reportId } = await createReportScenario();
    await confirmReport(renter, reportId);
    await confirmReport(professional, reportId);
    await renderApp({ user: professional, path: `/tenancies/${tenancy.id}` });

    await pressControl('Move-out report');
    await pressControl('Start the report');

    expect(await screen.findByText('At move-in: Worn')).toBeOnTheScreen();
  });
});
