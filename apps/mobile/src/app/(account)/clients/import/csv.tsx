export { CsvImportScreen as default } from '../../../../features/client-import/csv-import-screen.tsx';
