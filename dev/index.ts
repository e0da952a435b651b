import { codes } from 'currency-codes';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/services';
import { spacing } from '@/theme/tokens';

import { browserFiles } from './standIns/browserFiles';
import { PreviewDateTimePicker } from './standIns/PreviewDateTimePicker';
import { PreviewMenu } from './standIns/PreviewMenu';
import { createPreviewStorage } from './standIns/previewStorage';
import { FakeNotifier } from '../test/fakes/notifier';

const options = new URLSearchParams(window.location.search);

const notifier = new FakeNotifier();
if (options.get('permission') === 'denied') notifier.permissionStatus = 'denied';
else if (!options.has('fixture')) notifier.permissionStatus = 'undetermined';

// A browser reports no currency. A national currency's code starts with its region code.
const { region } = new Intl.Locale(navigator.language);
const currencyCode = codes().find((code) => code.slice(0, 2) === region) ?? null;

const services: Services = {
  storage: createPreviewStorage(options.get('fixture'), options.get('storage')),
  notifier,
  files: browserFiles,
  createId: randomUUID,
  locale: { languageTag: navigator.language, currencyCode, uses24HourClock: null },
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
