// Each value is a former name of its key, or an older zone with the same rules.
export const olderTimeZones: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Returns the name to pass to `Intl`. Hermes throws on a name that the phone's own list of zones lacks. */
export function getPortableTimeZone(timeZone: string): string {
  return olderTimeZones[timeZone] ?? timeZone;
}
