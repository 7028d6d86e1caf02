export { EditLeadScreen as default } from '../../../../features/leads/lead-form-screens.tsx';
