export { StageInvoiceScreen as default } from '../../../../features/invoices/stage-invoice-screen.tsx';
