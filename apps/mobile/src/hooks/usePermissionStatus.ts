import { useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '../services/PermissionService';
import { useServices } from '../services/ServicesContext';

/** Returns null until the status is known, and reads it again on return from system settings. */
export function usePermissionStatus(name: PermissionName): PermissionStatus | null {
  const { permissionService } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readStatus = (): void => void permissionService.getStatus(name).then(setStatus);
    readStatus();
    return permissionService.onChange(readStatus);
  }, [name, permissionService]);

  return status;
}
