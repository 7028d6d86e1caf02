export { CrashScreen as ErrorBoundary } from '../../features/shell/crash-screen.tsx';
export { AccountLayout as default } from '../../features/shell/account-layout.tsx';

// A deep link opens its screen above the tabs, so that Back leads to Today.
export const unstable_settings = { anchor: '(tabs)' };
