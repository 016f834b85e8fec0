import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt, with its passcode fallback. Resolves to false if the user cancels or fails it. */
  authenticate(texts: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export const biometrics: Biometrics = {
  isEnrolled: isEnrolledAsync,
  authenticate: async (texts) => (await authenticateAsync(texts)).success,
};
