export { CrashScreen as ErrorBoundary } from '../features/shell/crash-screen.tsx';
export { SignInScreen as default } from '../features/auth/sign-in-screen.tsx';
