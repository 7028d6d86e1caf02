export { JobMarginsScreen as default } from '../../../features/reports/job-margins-screen.tsx';
