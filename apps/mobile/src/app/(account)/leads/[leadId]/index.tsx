export { LeadDetailScreen as default } from '../../../../features/leads/lead-detail-screen.tsx';
