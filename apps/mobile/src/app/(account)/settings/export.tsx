export { BusinessExportScreen as default } from '../../../features/exports/business-export-screen.tsx';
