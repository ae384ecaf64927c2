import { z } from 'zod';

const flagSchema = z.stringbool().default(false);

/** The preview's URL parameters. The control panel has one control for each. */
export const devOptionsSchema = z.object({
  home: z.enum(['family', 'edgeCases', 'generated', 'none']).default('family'),
  size: z.coerce.number().int().min(0).default(300),
  seed: z.coerce.number().int().positive().default(1),
  access: z.enum(['granted', 'denied', 'restricted']).default('granted'),
  load: z.enum(['normal', 'slow', 'failing']).default('normal'),
  hub: z.enum(['connected', 'disconnected', 'notAvailable']).default('connected'),
  guest: flagSchema,
  unreachable: flagSchema,
  jammed: flagSchema,
  slow: flagSchema,
  /** An ISO 8601 time. Empty means the real time. */
  now: z.string().default(''),
  timeZone: z.enum(['Europe/London', 'America/New_York', 'Asia/Tokyo']).default('Europe/London'),
  clock: z.enum(['24', '12']).default('24'),
  unit: z.enum(['celsius', 'fahrenheit']).default('celsius'),
  locationDenied: flagSchema,
  offline: flagSchema,
  iCloudFull: flagSchema,
  account: z.enum(['first', 'second', 'signedOut']).default('first'),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

export function parseDevOptions(parameters: URLSearchParams): DevOptions {
  return devOptionsSchema.parse(Object.fromEntries(parameters));
}
