import type { Permission } from '../permission';

type ReadPermission = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/** Adapts the pair of permission functions that each Expo module exports. */
export function createPermission(
  getAsync: ReadPermission,
  requestAsync: ReadPermission,
): Permission {
  return {
    async getStatus() {
      const { granted, canAskAgain } = await getAsync();
      if (granted) return 'granted';
      // Android prompts again after a first refusal; iOS never does.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async request() {
      return (await requestAsync()).granted;
    },
  };
}
