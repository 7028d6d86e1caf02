export { ClientListScreen as default } from '../../../features/clients/client-list-screen.tsx';
