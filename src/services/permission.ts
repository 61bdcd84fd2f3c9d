/** `undetermined`: a request will show the system prompt. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system allows it. Resolves to whether access is granted. */
  request(): Promise<boolean>;
}
