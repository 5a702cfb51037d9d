import {z} from 'zod';

export const tripSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  distanceM: z.number().nonnegative(),
  movingS: z.number().nonnegative(),
  avgKmh: z.number().nonnegative(),
  maxKmh: z.number().nonnegative(),
  destinationLabel: z.string().nullable(),
  state: z.enum(['recording', 'finished']),
});

export type Trip = z.infer<typeof tripSchema>;
