import {z} from 'zod';

/** Driving time since the last real rest. It outlives trips and restarts. */
export const breakClockSchema = z.object({
  movingS: z.number().nonnegative(),
  lastMovedAt: z.number(),
  reminded: z.boolean(),
});

export type BreakClock = z.infer<typeof breakClockSchema>;

export const RESTED: BreakClock = {movingS: 0, lastMovedAt: 0, reminded: false};
