export { InvoicingScreen as default } from '../../../features/business/invoicing-screen.tsx';
