export const texts = {} as const;

export const errors = {
  CONSENT_REQUIRED: 'Agree to sign electronically first.',
  LEASE_ALREADY_PENDING: 'Another lease for this home is waiting for signatures. Cancel that one first.',
  TENANCY_OVERLAP: 'This home is already let for some of these dates. Choose other dates.',
} as const;
