import { api } from '../../api/api.generated';
import type { AppThunk } from '../types';
import { heartReceived } from './realtimeSlice';

/** Everything that involves other users. Invalidating it refetches what is on screen. */
export const SOCIAL_TAGS = ['partners', 'crews', 'feed'] as const;

const TAGS_BY_MESSAGE_TYPE = {
  // Sent after authentication. Events were lost while the socket was closed.
  ready: SOCIAL_TAGS,
  'heart.created': ['crews', 'feed'],
  'crew.streak': ['crews', 'feed'],
  'partner.request': ['partners'],
} as const;

export interface ServerMessage {
  type: keyof typeof TAGS_BY_MESSAGE_TYPE;
  isOwnWorkout?: boolean;
}

/** Returns null for anything that this version of the app does not know. */
export function parseServerMessage(text: string): ServerMessage | null {
  try {
    const message = JSON.parse(text) as ServerMessage;
    return Object.hasOwn(TAGS_BY_MESSAGE_TYPE, message.type) ? message : null;
  } catch {
    return null;
  }
}

export function applyServerMessage(message: ServerMessage): AppThunk {
  return (dispatch) => {
    dispatch(api.util.invalidateTags([...TAGS_BY_MESSAGE_TYPE[message.type]]));
    if (message.type === 'heart.created' && message.isOwnWorkout) dispatch(heartReceived());
  };
}
