export { DomainScreen as default } from '../../../../features/website/domain-screen.tsx';
