import { useImperativeHandle } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import type { MapMarkerProps, MapViewProps } from '@/lib/services/mapTypes';
import type {
  DateTimePickerProps,
  DevicePosition,
  PendingRevocation,
  PermissionStatus,
  Reminder,
  Services,
} from '@/lib/services/types';
import { createFakeApi } from '@dev/fake-api';
import { BERLIN, type FakeDatabase } from '@dev/fake-api/database';

/** The state of a phone, which outlives a launch of the app. Tests read and change it. */
export class TestDevice {
  token: string | null = null;
  pendingRevocations: PendingRevocation[] = [];
  locationPermission: PermissionStatus = 'granted';
  position: DevicePosition | null = { ...BERLIN, isApproximate: false };
  hasBackgroundPermission = true;
  hasBackgroundUpdates = false;
  isConnected = true;
  draftFileNames = new Set<string>();
  reminders: Reminder[] = [];
  positionListeners = new Set<(position: DevicePosition) => void>();
  connectionListeners = new Set<(isConnected: boolean) => void>();
  reminderPressListeners = new Set<(clubId: string) => void>();

  setPosition(position: DevicePosition): void {
    this.position = position;
    this.positionListeners.forEach((listener) => listener(position));
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.connectionListeners.forEach((listener) => listener(isConnected));
  }
}

/** The user grants, confirms and completes everything. Replace an answer with `jest.spyOn`. */
export function createTestServices(database: FakeDatabase, device: TestDevice): Services {
  return {
    api: createFakeApi(database),
    map: {
      isAvailable: true,
      MapView,
      Marker,
      Circle: (props) => <View testID="map-circle" {...props} />,
    },
    DateTimePicker,
    tokenStorage: {
      readToken: async () => device.token,
      saveToken: async (token) => void (device.token = token),
      deleteToken: async () => void (device.token = null),
      readPendingRevocations: async () => device.pendingRevocations,
      savePendingRevocations: async (revocations) => void (device.pendingRevocations = revocations),
    },
    location: {
      getPermission: async () => device.locationPermission,
      requestPermission: jest.fn(async () => (device.locationPermission = 'granted')),
      getLastKnownPosition: async () => device.position,
      getCurrentPosition: async () => device.position,
      watchPosition: (listener) => addListener(device.positionListeners, listener),
    },
    backgroundLocation: {
      isAvailable: true,
      hasPermission: jest.fn(async () => device.hasBackgroundPermission),
      requestPermission: jest.fn(async () => device.hasBackgroundPermission),
      startUpdates: jest.fn(async () => void (device.hasBackgroundUpdates = true)),
      stopUpdates: jest.fn(async () => void (device.hasBackgroundUpdates = false)),
    },
    connectivity: {
      subscribe(listener) {
        listener(device.isConnected);
        return addListener(device.connectionListeners, listener);
      },
    },
    sharing: { shareText: jest.fn(async () => true), shareJsonFile: jest.fn(async () => {}) },
    links: {
      openUrl: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    dialogs: { confirm: jest.fn(async () => true) },
    imagePicker: {
      pickImage: jest.fn(async () => ({ status: 'picked', uri: 'file:///picked.jpg' }) as const),
      getPendingImageUri: async () => null,
    },
    files: {
      getFileSize: async () => 500_000,
      createUploadFile: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
      saveDraftFile: async (fileName) => void device.draftFileNames.add(fileName),
      getDraftFileUri: async (fileName) =>
        device.draftFileNames.has(fileName) ? `file:///drafts/${fileName}` : null,
      deleteDraftFile: async (fileName) => void device.draftFileNames.delete(fileName),
      deleteAccountFiles: async () => device.draftFileNames.clear(),
    },
    reminders: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      replaceReminders: async (reminders) => void (device.reminders = reminders),
      subscribeToPresses: (listener) => addListener(device.reminderPressListeners, listener),
    },
    appearance: { setTheme: jest.fn() },
    crashReporter: { reportError: jest.fn() },
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Settles at once. A test moves it with `fireEvent(map, 'regionSettle', region)`. */
function MapView({ ref, onRegionSettle, accessibilityLabel, children }: MapViewProps) {
  useImperativeHandle(ref, () => ({ moveToRegion: (region) => onRegionSettle?.(region) }));
  return <View accessibilityLabel={accessibilityLabel}>{children}</View>;
}

function Marker({ accessibilityLabel, onPress, children }: MapMarkerProps) {
  return (
    <Pressable role="button" accessibilityLabel={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}

function DateTimePicker({ value, accessibilityLabel, onChange }: DateTimePickerProps) {
  return (
    <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
  );
}
