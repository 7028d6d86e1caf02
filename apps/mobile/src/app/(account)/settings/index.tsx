export { SettingsScreen as default } from '../../../features/business/settings-screen.tsx';
