export { JobDetailScreen as default } from '../../../../features/jobs/job-detail-screen.tsx';
