import { z } from 'zod';

export const MAX_PLAN_NAME_LENGTH = 60;

export const planNameSchema = z.string().trim().min(1).max(MAX_PLAN_NAME_LENGTH);

/** The name becomes part of a file path, so it cannot contain a separator. */
const imageFileSchema = z.string().regex(/^[\w-]+\.(jpeg|png)$/);

const coordinateSchema = z.number().min(0).max(1);

const recordFields = { id: z.string(), updatedAt: z.int() };

const planSchema = z.object({
  kind: z.literal('plan'),
  ...recordFields,
  createdAt: z.int(),
  name: planNameSchema,
  source: z.enum(['sampleHouse', 'sampleFlat', 'photo', 'pdf']),
  imageFile: imageFileSchema.optional(),
  width: z.number().positive(),
  height: z.number().positive(),
  /** Valid only on the device that assigned the home. */
  homeId: z.string(),
  homeNameHash: z.string(),
});

const markerSchema = z.object({
  kind: z.literal('marker'),
  ...recordFields,
  planId: z.string(),
  x: coordinateSchema,
  y: coordinateSchema,
  /** Valid only on the device that linked the marker. */
  endpointId: z.string(),
  serialHash: z.string().optional(),
  nameHash: z.string(),
  /** If true, `nameHash` is not matched: it would find the namesake once the endpoint is removed. */
  isNameShared: z.boolean(),
});

const tombstoneSchema = z.object({
  kind: z.literal('tombstone'),
  ...recordFields,
  /** The image of the deleted plan. No other stored image is ever deleted. */
  imageFile: imageFileSchema.optional(),
});

/** Compiled, because a launch validates up to 900 records. */
export const recordSchema = z.compile(
  z.discriminatedUnion('kind', [planSchema, markerSchema, tombstoneSchema]),
);

export type PlanRecord = z.infer<typeof planSchema>;
export type MarkerRecord = z.infer<typeof markerSchema>;
export type SyncedRecord = z.infer<typeof recordSchema>;

/** The records of one store by id. `unreadableIds` are those with an invalid or newer value. */
export type RecordSet = {
  records: ReadonlyMap<string, SyncedRecord>;
  unreadableIds: ReadonlySet<string>;
};

export function listPlanRecords({ records }: RecordSet): PlanRecord[] {
  return [...records.values()].filter((record) => record.kind === 'plan');
}

export function listMarkerRecords({ records }: RecordSet): MarkerRecord[] {
  return [...records.values()].filter((record) => record.kind === 'marker');
}
