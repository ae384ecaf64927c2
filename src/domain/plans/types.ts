import type { PlanRecord } from './planRecords';

export type PlanSource = PlanRecord['source'];

export type Size = { width: number; height: number };

/** Fractions of the plan's width and height, from its top left corner. */
export type Position = { x: number; y: number };

export type MarkerLink =
  | { status: 'resolved'; endpointId: string }
  | { status: 'finding' | 'removed'; endpointId?: undefined };

export type Marker = { id: string } & Position & MarkerLink;

/** A `sample` plan has no file: the app draws it. */
export type PlanImage = { status: 'sample' | 'downloading' } | { status: 'ready'; uri: string };

/** A plan as this device shows it. Every home and endpoint id in it is local. */
export type FloorPlan = Size & {
  id: string;
  name: string;
  source: PlanSource;
  /** Undefined if no home on this device matches. */
  homeId: string | undefined;
  image: PlanImage;
  /** All are `finding` unless `homeId` is the selected home. */
  markers: Marker[];
};

/** `notFound` means that the plan, marker, home or endpoint no longer exists. */
export type PlanFailure = 'recordLimit' | 'saveFailed' | 'invalidName' | 'notFound';

export type Result<Failure extends string, Fields = unknown> =
  (Fields & { failure?: undefined }) | { failure: Failure };
