export { EditTemplateScreen as default } from '../../../../features/forms/template-editor-screens.tsx';
