import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useIsInForeground } from '@/lib/hooks/useConnectivity';
import type { DevicePosition, PermissionStatus } from '@/lib/services/types';

import { useServices } from './ServicesContext';

interface DeviceLocation {
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  position: DevicePosition | null;
  requestPermission: () => Promise<PermissionStatus>;
  /** Asks for a new fix, and resolves to null if none arrives. */
  refreshPosition: () => Promise<DevicePosition | null>;
}

const LocationContext = createContext<DeviceLocation | null>(null);

/** Follows the device in the foreground. It never prompts by itself. */
export function LocationProvider({ children }: { children: ReactNode }) {
  const { location } = useServices();
  const isInForeground = useIsInForeground();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [position, setPosition] = useState<DevicePosition | null>(null);
  const isGranted = permission === 'granted';

  // The user can change the permission in the system settings at any time.
  useEffect(() => {
    if (isInForeground) {
      void location.getPermission().then(setPermission);
    }
  }, [location, isInForeground]);

  useEffect(() => {
    if (isGranted && isInForeground) {
      void location
        .getLastKnownPosition()
        .then((lastKnown) => setPosition((current) => current ?? lastKnown));
      return location.watchPosition(setPosition);
    }
  }, [location, isGranted, isInForeground]);

  async function requestPermission() {
    const status = await location.requestPermission();
    setPermission(status);
    return status;
  }

  async function refreshPosition() {
    const fix = await location.getCurrentPosition();
    setPosition((current) => fix ?? current);
    return fix;
  }

  return (
    <LocationContext
      value={{
        permission,
        position: isGranted ? position : null,
        requestPermission,
        refreshPosition,
      }}
    >
      {children}
    </LocationContext>
  );
}

export function useDeviceLocation(): DeviceLocation {
  const deviceLocation = use(LocationContext);
  if (!deviceLocation) {
    throw new Error('useDeviceLocation was called outside LocationProvider');
  }
  return deviceLocation;
}
