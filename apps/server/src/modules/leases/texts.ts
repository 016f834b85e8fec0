import type { Language } from '@rental/domain/accounts';

const english = {
  locale: 'en-GB',
  title: 'Lease',
  signatures: 'Signatures',
  parties: { renter: 'Renter', owner: 'Landlord' },
  certificate: 'Signing certificate',
  leaseId: 'Lease ID',
  address: 'Home',
  textHash: 'SHA-256 of the text',
  name: 'Name',
  signedAs: 'Signed as',
  email: 'Email',
  signInMethod: 'Sign-in method',
  signInMethods: { code: 'One-time code sent by email', password: 'Email and password' },
  ipAddress: 'IP address',
  consentedAt: 'Agreed to electronic records',
  sentAt: 'Sent',
  firstViewedAt: 'First viewed',
  signedAt: 'Signed',
  note: "Both parties signed this text in Rental Companion with a simple electronic signature. Times are the server's, shown in each signer's time zone. The operator's seal on this file reveals any later change to it.",
};

export type LeaseTexts = typeof english;

export const leaseTexts: Record<Language, LeaseTexts> = { en: english };
