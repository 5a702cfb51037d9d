import {z} from 'zod';

export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export const entitlementSchema = z.object({
  pro: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  expiresAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_TIER: Entitlement = {pro: false, plan: null, expiresAt: null};

/** Everything that needs Pro. What is not listed is free. */
export const PRO_FEATURES = [
  'navigation',
  'limits',
  'cameras',
  'obd',
  'profiles',
  'export',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export const hasPro = ({pro, expiresAt}: Entitlement, nowMs: number): boolean =>
  pro && (expiresAt === null || nowMs < Date.parse(expiresAt));
