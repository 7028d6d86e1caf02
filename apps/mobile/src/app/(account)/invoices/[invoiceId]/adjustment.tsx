export { AdjustmentScreen as default } from '../../../../features/invoices/adjustment-screen.tsx';
