import type { Permission, PermissionStatus } from '../../../src/services/permission';
import { readSettings, updateSettings, type PermissionName } from '../previewSettings';

export function createPermission(name: PermissionName): Permission {
  async function getStatus(): Promise<PermissionStatus> {
    return readSettings().permissions[name] ?? 'undetermined';
  }

  return {
    getStatus,
    async request() {
      if ((await getStatus()) === 'undetermined') {
        const { permissions, refusedPrompts } = readSettings();
        const status = refusedPrompts.includes(name) ? 'denied' : 'granted';
        updateSettings({ permissions: { ...permissions, [name]: status } });
      }
      return (await getStatus()) === 'granted';
    },
  };
}
