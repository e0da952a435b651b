import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { DeviceDateTimePicker } from '@/device/DeviceDateTimePicker';
import { deviceFiles } from '@/device/deviceFiles';
import { createTimeZoneHandler, getDeviceLocale } from '@/device/deviceLocale';
import { DeviceMenu } from '@/device/DeviceMenu';
import { createDeviceNotifier } from '@/device/deviceNotifier';
import { createDeviceStorage } from '@/device/deviceStorage';
import type { Services } from '@/services/services';
import { radius } from '@/theme/tokens';

void preventAutoHideAsync();

const services: Services = {
  storage: createDeviceStorage(),
  notifier: createDeviceNotifier(),
  files: deviceFiles,
  createId: randomUUID,
  locale: getDeviceLocale(),
  hasAppHibernation: Platform.OS === 'android',
  applyTimeZoneChange: createTimeZoneHandler(),
  Menu: DeviceMenu,
  DateTimePicker: DeviceDateTimePicker,
  sheetOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: radius.sheet,
  },
};

registerRootComponent(() => createElement(App, { services }));
