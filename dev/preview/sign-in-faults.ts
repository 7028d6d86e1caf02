import type { AuthProvider } from '@trade-service/mobile/src/services/services.ts';

/** Makes `provider` report a cancellation or a failure while `localStorage.signInFault` is "cancel" or "fail". */
export function addSignInFaults(provider: AuthProvider): AuthProvider {
  return {
    ...provider,
    signIn(nonce) {
      const fault = localStorage.getItem('signInFault');
      if (fault === 'cancel') return Promise.resolve(null);
      if (fault === 'fail') return Promise.reject(new Error('localStorage.signInFault is "fail"'));
      return provider.signIn(nonce);
    },
  };
}
