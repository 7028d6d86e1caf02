export { SyncScreen as default } from '../../../features/sync-status/sync-screen.tsx';
