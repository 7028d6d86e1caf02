import { router } from 'expo-router';

export function openSubscription(): void {
  router.navigate('/settings/subscription');
}
