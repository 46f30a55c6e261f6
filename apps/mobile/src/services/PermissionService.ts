export type PermissionName = 'microphone' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the platform still allows it. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
