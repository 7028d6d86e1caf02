export { PaymentScreen as default } from '../../../../features/invoices/payment-screen.tsx';
