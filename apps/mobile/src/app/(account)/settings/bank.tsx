export { BankDetailsScreen as default } from '../../../features/business/bank-details-screen.tsx';
