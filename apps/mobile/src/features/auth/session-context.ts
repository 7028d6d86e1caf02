import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../services/services-context.ts';
import type { SessionManager, SessionState } from './session-manager.ts';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().state);
}

export function useSignInEmail(): string | null {
  const state = useSessionState();
  return state.status === 'signedIn' ? state.session.email : null;
}

/** Null during the render that follows a sign-out. */
export function useSessionToken(): string | null {
  const state = useSessionState();
  return state.status === 'signedIn' ? state.session.token : null;
}
