export { UnexpectedErrorScreen as ErrorBoundary } from '~/bootstrap/error-screens';
export { RootLayout as default } from '~/bootstrap/root-layout';

// A deep link opens above the tabs, so that Back leads to the library.
export const unstable_settings = { anchor: '(tabs)' };
