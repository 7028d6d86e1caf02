export { EditJobScreen as default } from '../../../../features/jobs/job-editor-screens.tsx';
