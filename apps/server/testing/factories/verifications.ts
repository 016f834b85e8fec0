import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import type { Verification } from '@rental/domain/verifications';
import { createUnverifiedProfessional, createVerifier, type TestUser } from './accounts.ts';
import { createDocument } from './documents.ts';

export interface TestProfessional extends TestUser {
  verificationId: string;
}

export async function createVerificationInput(professional: TestUser): Promise<ApiInputs['verifications']['submit']> {
  const [idDocument, selfie, licence] = await Promise.all([
    createDocument(professional, { category: 'id', name: 'ID document' }),
    createDocument(professional, { category: 'id', name: 'Selfie' }),
    createDocument(professional, { category: 'other', name: 'Licence' }),
  ]);
  return {
    id: randomUUID(),
    legalName: professional.displayName,
    idDocFileId: idDocument.id,
    selfieFileId: selfie.id,
    licenceNumber: 'B-34C-20417',
    licenceRegion: 'Berlin',
    licenceFileId: licence.id,
  };
}

export async function createPendingVerification(professional: TestUser): Promise<Verification> {
  return professional.api.verifications.submit(await createVerificationInput(professional));
}

export async function verifyProfessional(professional: TestUser): Promise<TestProfessional> {
  const [verification, verifier] = await Promise.all([createPendingVerification(professional), createVerifier()]);
  await verifier.api.moderation.approveVerification({ id: verification.id });
  return { ...professional, isVerified: true, verificationId: verification.id };
}

export async function createVerifiedProfessional(displayName?: string): Promise<TestProfessional> {
  return verifyProfessional(await createUnverifiedProfessional(displayName));
}

export async function revokeProfessional({ verificationId }: TestProfessional): Promise<void> {
  const verifier = await createVerifier();
  await verifier.api.moderation.revokeVerification({ id: verificationId, reason: 'The licence has expired.' });
}
