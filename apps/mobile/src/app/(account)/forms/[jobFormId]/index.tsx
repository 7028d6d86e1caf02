export { EntryScreen as default } from '../../../../features/forms/entry-screen.tsx';
