import { z } from 'zod';

import { dateTimeSchema, idSchema, memberIdsSchema, nameSchema } from './fields';

export const rotationSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    memberIds: memberIdsSchema,
    currentIndex: z.int().min(0),
    createdAt: dateTimeSchema,
  })
  .refine((rotation) => rotation.currentIndex < rotation.memberIds.length, {
    path: ['currentIndex'],
  });

export const turnEventSchema = z.object({
  id: idSchema,
  rotationId: idSchema,
  personId: idSchema,
  action: z.enum(['done', 'skipped', 'set']),
  date: dateTimeSchema,
});

export type Rotation = z.infer<typeof rotationSchema>;
export type TurnEvent = z.infer<typeof turnEventSchema>;
