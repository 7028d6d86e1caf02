export { ProjectMarginScreen as default } from '../../../../features/projects/project-margin-screen.tsx';
