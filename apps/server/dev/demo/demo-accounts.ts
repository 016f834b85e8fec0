import { berlinMarket } from './markets.ts';

export const DEMO_PASSWORD = 'rental-demo';

export const demoAccounts = {
  searcher: { email: 'renter@example.com', displayName: 'Amara Okafor', stage: 'Renter, ready to apply in Berlin' },
  applicant: { email: 'applicant@example.com', displayName: 'Jonas Lindqvist', stage: 'Renter who has applied' },
  signer: { email: 'signer@example.com', displayName: 'Sofia Marino', stage: 'Renter with a lease to sign' },
  tenant: { email: 'tenant@example.com', displayName: 'Daniel Kowalski', stage: 'Renter who has moved in' },
  agent: { email: berlinMarket.agentEmail, displayName: berlinMarket.agentName, stage: 'Their verified agent' },
  newAgent: { email: 'pending@example.com', displayName: 'Emre Yılmaz', stage: 'Professional awaiting verification' },
  verifier: { email: 'verifier@example.com', displayName: 'Vera Novak', stage: 'Verifier' },
};

export function describeDemoAccounts(): string {
  const lines = Object.values(demoAccounts).map(({ email, stage }) => `  ${email.padEnd(24)}${stage}`);
  return [`Demo accounts, each with the password ${DEMO_PASSWORD}`, ...lines].join('\n');
}
