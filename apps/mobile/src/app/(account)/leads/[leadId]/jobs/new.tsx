export { LeadJobScreen as default } from '../../../../../features/leads/lead-job-screen.tsx';
