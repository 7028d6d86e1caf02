export { EditExpenseScreen as default } from '../../../../features/expenses/edit-expense-screen.tsx';
