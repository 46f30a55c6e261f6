import type { Unsubscribe } from './Unsubscribe';

export type PermissionName = 'microphone' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the platform still allows it. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** `listener` runs whenever a status may have changed, such as on return from system settings. */
  onChange(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}
