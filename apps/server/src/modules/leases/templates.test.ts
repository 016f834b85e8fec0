import { MAX_TEMPLATE_COUNT } from '@rental/domain/leases';
import { createLeaseScenario, createTemplate } from '@rental/server/testing/factories/leases';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';

let professional;

beforeEach(async () => {
  professional = await createVerifiedProfessional();
});

async function sendLease(template, offer) {
  return (await createLeaseScenario({ professional, offer: { ...offer, templateId: template.id } })).lease;
}

test("a lease writes its values in its template's language", async () => {
  const lease = await sendLease(await createTemplate(professional, { locale: 'de' }), { rent: 140_050 });

  expect(lease.body).toBe('Die Miete beträgt 1.400,50\u00A0€ ab dem 1. Februar 2027.');
});

test.each(['{{tenant}}', '{{ rent }}', '{{家賃}}'])('the unknown placeholder %s is refused by name', async (text) => {
  await expect(createTemplate(professional, { text })).rejects.toMatchObject({
    code: 'BAD_REQUEST',
    data: { issues: [{ message: expect.stringContaining(text) }] },
  });
});

test('a sent lease outlives its template', async () => {
  const template = await createTemplate(professional);
  const lease = await sendLease(template);

  await professional.api.leases.deleteTemplate({ id: template.id });

  expect(await pullRecords(professional, 'leases')).toEqual([lease]);
});

test("an offer cannot use another professional's template", async () => {
  const template = await createTemplate(await createVerifiedProfessional());

  await expect(sendLease(template)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a text that its values make too long is refused', async () => {
  const template = await createTemplate(professional, { text: 'a'.repeat(90_000) });

  await expect(sendLease(template, { additionalTerms: 'b'.repeat(20_000) })).rejects.toMatchObject({
    code: 'LEASE_TEXT_TOO_LONG',
  });
});

test('a template past the limit is refused', async () => {
  await Promise.all(Array.from({ length: MAX_TEMPLATE_COUNT }, () => createTemplate(professional)));

  await expect(createTemplate(professional)).rejects.toMatchObject({ code: 'TOO_MANY_TEMPLATES' });
});
