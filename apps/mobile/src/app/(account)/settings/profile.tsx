export { ProfileScreen as default } from '../../../features/business/profile-screen.tsx';
