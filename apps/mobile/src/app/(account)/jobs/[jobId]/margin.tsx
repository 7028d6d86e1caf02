export { JobMarginScreen as default } from '../../../../features/margins/job-margin-screen.tsx';
