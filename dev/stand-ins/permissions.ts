import type { PermissionStatus } from '@/lib/services/types';

import { dialogs } from './dialogs';

const prompts = {
  backgroundLocation: {
    title: 'Allow “Nightpin” to use your location even when you are not using the app?',
    message: 'Nightpin records your rough location so that your recommendations are ready.',
  },
  notifications: {
    title: '“Nightpin” would like to send you notifications',
    message: 'Notifications may include alerts, sounds and icon badges.',
  },
};

type PermissionName = keyof typeof prompts;

function getStorageKey(name: string): string {
  return `preview.permission.${name}`;
}

export function getPermission(name: PermissionName): PermissionStatus {
  const status = localStorage.getItem(getStorageKey(name));
  return status === 'granted' || status === 'blocked' ? status : 'undetermined';
}

/** Prompts once, as iOS does, and returns the stored answer afterwards. */
export async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  if (getPermission(name) === 'undetermined') {
    const isGranted = await dialogs.confirm({
      ...prompts[name],
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t Allow',
      isDestructive: false,
    });
    localStorage.setItem(getStorageKey(name), isGranted ? 'granted' : 'blocked');
  }
  return getPermission(name);
}

export function resetPermissions(): void {
  Object.keys(prompts).forEach((name) => localStorage.removeItem(getStorageKey(name)));
}
