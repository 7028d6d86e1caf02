export { VisitEntriesScreen as default } from '../../../../features/forms/visit-entries-screen.tsx';
