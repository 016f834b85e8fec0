import { PersonName } from '../accounts/index.ts';
import { getDateFormat, Id, Instant, type } from '../values/index.ts';

/** The coordinate space of every signature path. */
export const SIGNATURE_SIZE = { width: 600, height: 240 };
export const MAX_SIGNATURE_PATH_LENGTH = 20_000;

/** SVG path data, limited to strokes of straight lines between whole coordinates: `M10 20L12 24L15 30`. */
const SignaturePath = type(/^(?:M\d{1,3} \d{1,3}(?:L\d{1,3} \d{1,3})+)+$/)
  .describe('SVG path data of M and L commands')
  .atMostLength(MAX_SIGNATURE_PATH_LENGTH);

/** `path` is null if the signer chose to sign with the typed name alone. */
export const Signature = type({ name: PersonName, path: SignaturePath.or('null') });
export type Signature = typeof Signature.infer;

/** The signature that a user last signed with. `id` is the user's id. */
export const SavedSignature = Signature.merge({ id: Id, consentedAt: Instant });
export type SavedSignature = typeof SavedSignature.infer;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(getDateFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const SigningFields = Signature.merge({
  /** Consent to electronic records. A first signing requires it. */
  hasConsented: 'boolean',
  /** The hash of the text that the signer was shown. */
  textHash: /^[\da-f]{64}$/,
  timeZone: type('string <= 64').narrow((text, context) => isTimeZone(text) || context.mustBe('an IANA time zone')),
});
export type SigningFields = typeof SigningFields.infer;
