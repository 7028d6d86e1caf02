export { ContactImportScreen as default } from '../../../../features/client-import/contact-import-screen.tsx';
