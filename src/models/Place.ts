import {z} from 'zod';

/** Anywhere to drive to, in WGS-84. */
export const destinationSchema = z.object({
  label: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  address: z.string(),
});

export const placeSchema = destinationSchema.extend({
  id: z.string(),
  kind: z.enum(['home', 'work', 'favorite']),
});

export type Destination = z.infer<typeof destinationSchema>;
export type Place = z.infer<typeof placeSchema>;

/** What `PlaceSearch` returns, in WGS-84. */
export interface SearchResult {
  name: string;
  address: string;
  lat: number;
  lon: number;
  distanceM: number;
}
