import type { EmailCodePurpose, Language, Role, SignInMethod } from '@rental/domain/accounts';

export interface Tables {
  user: {
    id: string;
    role: Role;
    email: string;
    displayName: string;
    language: Language;
    passwordHash: string | null;
    createdAt: string;
    suspendedAt: string | null;
    deletedAt: string | null;
  };
  emailCode: {
    email: string;
    purpose: EmailCodePurpose;
    codeHash: string;
    failedAttemptCount: number;
    expiresAt: string;
  };
  session: {
    id: string;
    userId: string;
    signInMethod: SignInMethod;
    deviceName: string;
    accessTokenHash: string;
    accessExpiresAt: string;
    refreshTokenHash: string;
    refreshExpiresAt: string;
    previousRefreshTokenHash: string | null;
    createdAt: string;
    refreshedAt: string;
  };
  rateLimit: { key: string; attemptCount: number; expiresAt: string };
}
