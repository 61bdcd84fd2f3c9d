import type { RootState } from '../types';
import type { SessionStatus } from './sessionSlice';

export function selectSessionStatus(state: RootState): SessionStatus {
  return state.session.status;
}

export function selectUserId(state: RootState): string | null {
  return state.session.account?.userId ?? null;
}

export function selectEmail(state: RootState): string | null {
  return state.session.account?.email ?? null;
}

export function selectToken(state: RootState): string | null {
  return state.session.account?.token ?? null;
}
