export { AccountantExportScreen as default } from '../../../features/exports/accountant-export-screen.tsx';
