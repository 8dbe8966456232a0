import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types/services';

/** Reads status, because on Android granted stays true while notifications are switched off. */
export function convertPermissionResponse(response: PermissionResponse): PermissionStatus {
  switch (response.status) {
    case ExpoPermissionStatus.GRANTED:
      return 'granted';
    case ExpoPermissionStatus.UNDETERMINED:
      return 'undetermined';
    case ExpoPermissionStatus.DENIED:
      return response.canAskAgain ? 'denied' : 'blocked';
  }
}
