import type { PermissionStatus } from '../types/services';

export interface PermissionFake {
  permission: {
    status: PermissionStatus;
    /** The status that results when the system prompt is shown. */
    promptResult: PermissionStatus;
  };
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export function createPermissionFake(): PermissionFake {
  const permission: PermissionFake['permission'] = {
    status: 'undetermined',
    promptResult: 'granted',
  };
  return {
    permission,
    getPermission: () => Promise.resolve(permission.status),
    requestPermission() {
      if (permission.status === 'undetermined' || permission.status === 'denied') {
        permission.status = permission.promptResult;
      }
      return Promise.resolve(permission.status);
    },
  };
}
