export { XeroSetupScreen as default } from '../../../features/xero/xero-setup-screen.tsx';
