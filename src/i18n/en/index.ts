import { categories } from './categories';
import { common } from './common';
import { data } from './data';
import { form } from './form';
import { ious } from './ious';
import { musts } from './musts';
import { notifications } from './notifications';
import { people } from './people';
import { reminders } from './reminders';
import { search } from './search';
import { settings } from './settings';
import { shouts } from './shouts';
import { turns } from './turns';
import { validation } from './validation';

export const en = {
  categories,
  common,
  form,
  people,
  reminders,
  shouts,
  turns,
  ious,
  musts,
  data,
  search,
  settings,
  notifications,
  validation,
} as const;
