export { WebsiteScreen as default } from '../../../../features/website/website-screen.tsx';
