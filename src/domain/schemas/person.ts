import { z } from 'zod';

import { dateTimeSchema, idSchema, nameSchema } from './fields';

/** The member id of the phone's owner. No Person record has it. */
export const OWNER_ID = 'owner';

export const personSchema = z.object({
  id: idSchema.refine((id) => id !== OWNER_ID),
  name: nameSchema,
  createdAt: dateTimeSchema,
});

export type Person = z.infer<typeof personSchema>;
