import type { ComponentType } from 'react';

import type { Api } from '@/lib/api';
import type { UploadFile } from '@/lib/api/form';
import type { Coordinates } from '@/lib/api/schema';
import type { ThemePreference } from '@/lib/stores/settingsStore';

import type { MapService } from './mapTypes';

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type Unsubscribe = () => void;

/** A session that has ended on this device, and that the server still accepts. */
export interface PendingRevocation {
  token: string;
  hadBackgroundLocation: boolean;
}

export interface TokenStorage {
  /** Rejects when the keychain is unreadable, which is not the same as signed out. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  readPendingRevocations(): Promise<PendingRevocation[]>;
  savePendingRevocations(revocations: PendingRevocation[]): Promise<void>;
}

export interface DevicePosition extends Coordinates {
  /** True when the user granted only a coarse location. */
  isApproximate: boolean;
}

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null without a cached fix. */
  getLastKnownPosition(): Promise<DevicePosition | null>;
  /** Resolves to null when no fix arrives before the timeout. */
  getCurrentPosition(): Promise<DevicePosition | null>;
  watchPosition(listener: (position: DevicePosition) => void): Unsubscribe;
}

export interface BackgroundLocationService {
  /** False in a build that was made without the background location permission. */
  isAvailable: boolean;
  hasPermission(): Promise<boolean>;
  /** Requests the foreground permission, then the background permission. */
  requestPermission(): Promise<boolean>;
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}

export interface ConnectivityService {
  /** Reports whether the device has a network, now and at each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SharingService {
  /** Resolves to true when the share sheet reports completion. */
  shareText(message: string): Promise<boolean>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
  openSettings(): Promise<void>;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogService {
  confirm(options: ConfirmOptions): Promise<boolean>;
}

export type ImageOrigin = 'camera' | 'library';

/** Only the camera needs a permission. */
export type PickImageResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface ImagePickerService {
  pickImage(origin: ImageOrigin, options?: { cropToSquare: boolean }): Promise<PickImageResult>;
  /** Returns the image that was picked while Android had destroyed the activity. */
  getPendingImageUri(): Promise<string | null>;
}

export interface FileStorage {
  getFileSize(uri: string): Promise<number>;
  createUploadFile(uri: string): Promise<UploadFile>;
  /** Copies a file to storage that survives a restart. */
  saveDraftFile(fileName: string, sourceUri: string): Promise<void>;
  /** Resolves to null when the file is missing. The URI can change between launches. */
  getDraftFileUri(fileName: string): Promise<string | null>;
  deleteDraftFile(fileName: string): Promise<void>;
  /** Deletes every draft, and every file that `shareJsonFile` wrote. */
  deleteAccountFiles(): Promise<void>;
}

export interface Reminder {
  eventId: string;
  clubId: string;
  title: string;
  body: string;
  triggerAt: Date;
}

export interface ReminderService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Makes `reminders`, as `planReminders` returns them, the complete schedule. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the reminder that launched the app. */
  subscribeToPresses(listener: (clubId: string) => void): Unsubscribe;
}

export interface AppearanceService {
  /** Sets the theme of what the system draws: dialogs, pickers and the share sheet. */
  setTheme(theme: ThemePreference): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock value without a time zone: `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
}

/** Everything that an entry point passes to `App`. */
export interface Services {
  api: Api;
  map: MapService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  tokenStorage: TokenStorage;
  location: LocationService;
  backgroundLocation: BackgroundLocationService;
  connectivity: ConnectivityService;
  sharing: SharingService;
  links: LinkService;
  dialogs: DialogService;
  imagePicker: ImagePickerService;
  files: FileStorage;
  reminders: ReminderService;
  appearance: AppearanceService;
  crashReporter: CrashReporter;
}
