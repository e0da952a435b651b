import { categories } from './categories';
import { common } from './common';
import { form } from './form';
import { people } from './people';
import { reminders } from './reminders';
import { validation } from './validation';

export const en = {
  categories,
  common,
  form,
  people,
  reminders,
  validation,
} as const;
