import { codes } from 'currency-codes';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from '@/App';
import type { PermissionStatus } from '@/notifications/notifier';
import type { Services } from '@/services/services';
import { spacing } from '@/theme/tokens';

import { browserFiles } from './standIns/browserFiles';
import { PreviewDateTimePicker } from './standIns/PreviewDateTimePicker';
import { PreviewMenu } from './standIns/PreviewMenu';
import { createPreviewNotifier } from './standIns/previewNotifier';
import { createPreviewStorage } from './standIns/previewStorage';

const options = new URLSearchParams(window.location.search);

function getPermissionStatus(): PermissionStatus {
  if (options.get('permission') === 'denied') return 'denied';
  return options.has('fixture') ? 'granted' : 'undetermined';
}

// A browser reports no currency. A national currency's code starts with its region code.
const { region } = new Intl.Locale(navigator.language);
const currencyCode = codes().find((code) => code.slice(0, 2) === region) ?? null;

const services: Services = {
  storage: createPreviewStorage(options.get('fixture'), options.get('storage')),
  notifier: createPreviewNotifier(getPermissionStatus()),
  files: browserFiles,
  createId: randomUUID,
  locale: { languageTag: navigator.language, currencyCode, uses24HourClock: null },
  hasAppHibernation: options.get('hibernation') === 'on',
  // A browser follows a time zone change without a restart.
  applyTimeZoneChange: () => undefined,
  Menu: PreviewMenu,
  DateTimePicker: PreviewDateTimePicker,
  sheetOptions: {
    presentation: 'transparentModal',
    contentStyle: {
      justifyContent: 'flex-end',
      paddingTop: spacing.xl,
      backgroundColor: '#00000073',
    },
  },
};

registerRootComponent(() => createElement(App, { services }));
