import * as v from 'valibot';

import type * as Api from '../lib/api.gen';

// Each annotation fails to compile when the API type gains a required field. Cached values lack
// that field, so the entry's format in cacheEntries.ts then needs a migration.

/** Accepts any string, because a newer server may add values. */
function createEnumSchema<Value extends string>() {
  return v.custom<Value>(input => typeof input === 'string');
}

const nullableNumber = v.nullable(v.number());
const nullableString = v.nullable(v.string());

const extentFields = { startDistanceM: v.number(), endDistanceM: v.number(), lengthM: v.number() };
const findingFields = { ...extentFields, lat: v.number(), lon: v.number(), detail: v.string() };

const analysisSummaryFields = {
  id: v.string(),
  routeId: v.string(),
  createdAt: v.string(),
  weatherFor: nullableString,
  reason: createEnumSchema<Api.AnalysisReason>(),
  score: nullableNumber,
  hazardCount: v.number(),
  hazardTypes: v.array(createEnumSchema<Api.HazardType>()),
  checkedPercent: v.number(),
  isPartial: v.boolean(),
  uncheckedSources: v.array(createEnumSchema<Api.Source>()),
};

const hazardSchema: v.GenericSchema<Api.Hazard> = v.object({
  ...findingFields,
  id: v.string(),
  type: createEnumSchema<Api.HazardType>(),
  cause: createEnumSchema<Api.HazardCause>(),
  severity: v.number(),
  startIdx: v.number(),
  endIdx: v.number(),
  advice: v.string(),
});

const segmentSchema: v.GenericSchema<Api.Segment> = v.object({
  ...extentFields,
  osmWayId: nullableNumber,
  fromIdx: v.number(),
  toIdx: v.number(),
  roadType: createEnumSchema<Api.RoadType>(),
  surface: createEnumSchema<Api.Surface>(),
  maxSpeedKmh: nullableNumber,
});

const sourceCheckSchema: v.GenericSchema<Api.SourceCheck> = v.object({
  status: createEnumSchema<Api.SourceStatus>(),
  dataAt: nullableString,
  attributions: v.array(v.string()),
});

const analysisSchema: v.GenericSchema<Api.Analysis> = v.object({
  ...analysisSummaryFields,
  isCurrent: v.boolean(),
  isPaceOutdated: v.boolean(),
  hazards: v.array(hazardSchema),
  notices: v.array(v.object({ ...findingFields, kind: createEnumSchema<Api.NoticeKind>() })),
  segments: v.array(segmentSchema),
  sources: v.object({
    roads: sourceCheckSchema,
    incidents: sourceCheckSchema,
    weather: sourceCheckSchema,
  }),
  coveredRegions: v.array(v.string()),
  roadTypeShares: v.array(
    v.object({ roadType: createEnumSchema<Api.RoadType>(), percent: v.number() }),
  ),
  surfaceShares: v.array(
    v.object({ surface: createEnumSchema<Api.Surface>(), percent: v.number() }),
  ),
});

const routeSummaryFields = {
  id: v.string(),
  ownerId: v.string(),
  name: v.string(),
  bikeType: createEnumSchema<Api.BikeType>(),
  source: createEnumSchema<Api.RouteSource>(),
  distanceM: v.number(),
  gainM: nullableNumber,
  listId: nullableString,
  status: createEnumSchema<Api.RouteStatus>(),
  score: nullableNumber,
  lastAnalysedAt: nullableString,
  isPublic: v.boolean(),
  startLat: v.number(),
  startLon: v.number(),
  geohash: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
  outlines: v.array(v.string()),
  averageRating: nullableNumber,
  analysisSummary: v.optional(v.object(analysisSummaryFields)),
};

export const routeSummarySchema: v.GenericSchema<Api.RouteSummary> = v.object(routeSummaryFields);

export const routeSchema: v.GenericSchema<Api.Route> = v.object({
  ...routeSummaryFields,
  durationS: v.number(),
  polylines: v.array(v.string()),
  stepLengthsDm: v.array(v.number()),
  profile: v.object({
    distancesM: v.array(v.number()),
    elevationsM: v.array(nullableNumber),
    elapsedS: v.array(v.number()),
  }),
  plannedStartAt: nullableString,
  canUndoDetour: v.boolean(),
  analysis: v.optional(analysisSchema),
});

export const routeListSchema: v.GenericSchema<Api.RouteList> = v.object({
  id: v.string(),
  ownerId: v.string(),
  name: v.string(),
  order: v.number(),
  routeCount: v.number(),
});

export const historyEntrySchema: v.GenericSchema<Api.HistoryEntry> = v.object({
  ...analysisSummaryFields,
  routeName: v.string(),
  distanceM: v.number(),
  isCurrent: v.boolean(),
});
