export { SignedInLayout as default } from '../../features/navigation/signed-in-layout';

// Puts the tabs below a screen that a deep link opens, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
