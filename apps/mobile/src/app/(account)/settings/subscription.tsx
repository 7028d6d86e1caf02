export { SubscriptionScreen as default } from '../../../features/subscription/subscription-screen.tsx';
