export { NewLeadScreen as default } from '../../../features/leads/lead-form-screens.tsx';
