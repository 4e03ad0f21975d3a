import { createContext, use, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '@/services/services';
import { createSessionManager, type SessionManager, type SessionState } from '@/sync/session-manager';
import type { UserSession } from '@/sync/user-session';

const SessionManagerContext = createContext<SessionManager | null>(null);
const UserSessionContext = createContext<UserSession | null>(null);

export function SessionManagerProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [sessionManager] = useState(() => createSessionManager(services));

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.dispose();
  }, [sessionManager]);

  return <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>;
}

export function UserSessionProvider({ session, children }: { session: UserSession; children: ReactNode }) {
  return (
    <UserSessionContext value={session}>
      <Provider store={session.store}>{children}</Provider>
    </UserSessionContext>
  );
}

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager) throw new Error('useSessionManager requires a SessionManagerProvider ancestor');
  return sessionManager;
}

export function useSessionState(): SessionState {
  const { subscribe, getState } = useSessionManager();
  return useSyncExternalStore(subscribe, getState);
}

export function useSession(): UserSession {
  const session = use(UserSessionContext);
  if (!session) throw new Error('useSession requires a route in the (signed-in) group');
  return session;
}
