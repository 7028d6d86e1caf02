export { TemplateListScreen as default } from '../../../../features/forms/template-list-screen.tsx';
