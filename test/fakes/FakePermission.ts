import type { Permission, PermissionStatus } from '../../src/services/permission';

export class FakePermission implements Permission {
  /** `promptResult` is what the user answers when `status` is undetermined. */
  constructor(
    public status: PermissionStatus = 'granted',
    public promptResult: 'granted' | 'denied' = 'granted',
  ) {}

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async request(): Promise<boolean> {
    if (this.status === 'undetermined') this.status = this.promptResult;
    return this.status === 'granted';
  }
}
