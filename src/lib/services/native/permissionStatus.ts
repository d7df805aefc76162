import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

export function getPermissionStatus(response: PermissionResponse): PermissionStatus {
  return response.status === 'denied' && !response.canAskAgain ? 'blocked' : response.status;
}
