export { NewExpenseScreen as default } from '../../../features/expenses/new-expense-screen.tsx';
