export { DebtorsScreen as default } from '../../../features/reports/debtors-screen.tsx';
