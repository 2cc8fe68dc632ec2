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
const optionalString = v.optional(v.string());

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
  worstFinding: v.optional(
    v.object({
      hazardType: v.optional(createEnumSchema<Api.HazardType>()),
      noticeKind: v.optional(createEnumSchema<Api.NoticeKind>()),
      startDistanceM: v.number(),
      text: v.string(),
    }),
  ),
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
  passAt: optionalString,
  validUntil: optionalString,
});

const segmentSchema: v.GenericSchema<Api.Segment> = v.object({
  ...extentFields,
  osmWayId: nullableNumber,
  fromIdx: v.number(),
  toIdx: v.number(),
  roadType: createEnumSchema<Api.RoadType>(),
  surface: createEnumSchema<Api.Surface>(),
  maxSpeedKmh: nullableNumber,
  roadLabel: optionalString,
});

const sourceCheckSchema: v.GenericSchema<Api.SourceCheck> = v.object({
  status: createEnumSchema<Api.SourceStatus>(),
  dataAt: nullableString,
  attributions: v.array(v.string()),
});

const scoreBreakdownSchema: v.GenericSchema<Api.ScoreBreakdown> = v.object({
  terms: v.array(
    v.object({
      type: createEnumSchema<Api.HazardType>(),
      hazardCount: v.number(),
      severitySum: v.number(),
      weight: v.number(),
      points: v.number(),
    }),
  ),
  weightedSum: v.number(),
  checkedDistanceM: v.number(),
  penalty: v.number(),
});

const changesSchema: v.GenericSchema<Api.AnalysisChanges> = v.object({
  previousAnalysisId: v.string(),
  previousCreatedAt: v.string(),
  previousScore: nullableNumber,
  items: v.array(
    v.object({
      kind: createEnumSchema<Api.ChangeKind>(),
      type: createEnumSchema<Api.HazardType>(),
      cause: createEnumSchema<Api.HazardCause>(),
      startDistanceM: v.number(),
      detail: v.string(),
      hazardId: optionalString,
    }),
  ),
  notRecheckedSources: v.array(createEnumSchema<Api.Source>()),
});

const windRelationSchema = createEnumSchema<Api.WindRelation>();

const weatherSampleSchema: v.GenericSchema<Api.WeatherSample> = v.object({
  kind: createEnumSchema<Api.WeatherSampleKind>(),
  distanceM: v.number(),
  lat: v.number(),
  lon: v.number(),
  elevationM: nullableNumber,
  headingDeg: v.number(),
  passAt: v.string(),
  isDaylight: v.boolean(),
  values: v.optional(
    v.object({
      tempC: v.number(),
      feelsLikeC: nullableNumber,
      precipMm: v.number(),
      precipProbabilityPercent: nullableNumber,
      windKmh: v.number(),
      gustKmh: nullableNumber,
      windFromDeg: nullableNumber,
      code: nullableNumber,
    }),
  ),
  windRelation: v.optional(windRelationSchema),
});

const weatherSchema: v.GenericSchema<Api.RouteWeather> = v.object({
  status: createEnumSchema<Api.SourceStatus>(),
  startAt: v.string(),
  finishAt: v.string(),
  sunriseAt: nullableString,
  sunsetAt: nullableString,
  start: weatherSampleSchema,
  attribution: optionalString,
  attributionUrl: optionalString,
  details: v.optional(
    v.object({
      samples: v.array(weatherSampleSchema),
      windSections: v.array(
        v.object({
          startDistanceM: v.number(),
          endDistanceM: v.number(),
          relation: windRelationSchema,
        }),
      ),
      windShares: v.array(v.object({ relation: windRelationSchema, percent: v.number() })),
      minTempC: v.number(),
      maxTempC: v.number(),
      maxPrecipMm: v.number(),
      maxWindKmh: v.number(),
    }),
  ),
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
  noScoreReason: v.optional(createEnumSchema<Api.NoScoreReason>()),
  scoreBreakdown: v.optional(scoreBreakdownSchema),
  weather: v.optional(weatherSchema),
  changes: v.optional(changesSchema),
  roadTypeShares: v.array(
    v.object({ roadType: createEnumSchema<Api.RoadType>(), percent: v.number() }),
  ),
  surfaceShares: v.array(
    v.object({ surface: createEnumSchema<Api.Surface>(), percent: v.number() }),
  ),
});

/** Without `publication`, because public copies are never cached. */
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
  publicCopy: v.optional(
    v.object({
      id: v.string(),
      description: v.string(),
      hidesEnds: v.boolean(),
      isHidden: v.boolean(),
    }),
  ),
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
    attribution: optionalString,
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
