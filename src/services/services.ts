import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import type { Notifier } from '@/notifications/notifier';
import type { KeyValueStore } from '@/storage/keyValueStore';

import type { FileService } from './fileService';

export interface Locale {
  languageTag: string;
  currencyCode: string | null;
  /** Null if the device has no preference, in which case `languageTag` decides. */
  uses24HourClock: boolean | null;
}

export interface MenuOption {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export interface MenuProps {
  title: string;
  accessibilityLabel: string;
  options: MenuOption[];
  /** The non-interactive content that opens the menu when pressed. */
  children: ReactNode;
}

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  /** `YYYY-MM-DD` in date mode, `HH:MM` in time mode, or null if the field is empty. */
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  /** Called when a dialog picker closes. An inline picker never calls it. */
  onClose: () => void;
}

/** The dependencies that an entry point passes to the app. */
export interface Services {
  storage: KeyValueStore;
  notifier: Notifier;
  files: FileService;
  createId: () => string;
  locale: Locale;
  /** Whether the system stops the notifications of an app that is unused for months. */
  hasAppHibernation: boolean;
  /** Restarts the JavaScript runtime if the device's time zone has changed since launch. */
  applyTimeZoneChange: () => void;
  Menu: ComponentType<MenuProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  sheetOptions: NativeStackNavigationOptions;
}
