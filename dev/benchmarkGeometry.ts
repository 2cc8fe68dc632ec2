// Run with `node --jitless`, whose interpreter approximates Hermes.
import { buildLongRoute } from '../jest/longRoute';
import { buildBands, createPlot, layOutPins } from '../src/components/elevation/chartLayout';
import { createClusterIndex } from '../src/components/map/clusterIndex';
import { listLayerStretches } from '../src/components/map/trackLayers';
import { selectDetailWindow } from '../src/geometry/detailWindow';
import { listPasses, projectOntoTrack } from '../src/geometry/passes';
import { describePoint } from '../src/geometry/pointDetails';
import { refineVertices, selectOverviewVertices } from '../src/geometry/simplify';
import {
  listHazardStretches,
  partitionByStyle,
  type ColoredStretch,
} from '../src/geometry/stretches';
import { decodeTrack, getCoordinateAt } from '../src/geometry/track';
import { calculateVertexBudget, traceStretch } from '../src/geometry/trackLines';
import { calculateViewport } from '../src/services/mapCamera';
import { lightTheme } from '../src/styles/theme';

const RUN_COUNT = 15;
const MAP_SIZE = { width: 390, height: 340 };
const CHART_SIZE = { width: 358, height: 96 };

const { route } = buildLongRoute();
const analysis = route.analysis!;
const track = decodeTrack(route);
const middleM = track.lengthM / 2;
const middle = getCoordinateAt(track, middleM);
const hazardStretches = listHazardStretches(analysis.hazards, lightTheme.hazardColors);
const stretches = partitionByStyle(track.lengthM, hazardStretches, []);
const overviewIndexes = selectOverviewVertices(
  track,
  calculateVertexBudget(track, stretches.length),
);

function drawOverview(coloredStretches: readonly ColoredStretch[]) {
  const pieces = partitionByStyle(track.lengthM, coloredStretches, []);
  const indexes = selectOverviewVertices(track, calculateVertexBudget(track, pieces.length));
  return pieces.flatMap(piece => traceStretch(track, indexes, piece)).flat();
}

function drawZoomedIn(zoom: number) {
  const viewport = calculateViewport({ center: middle, zoom }, MAP_SIZE);
  const indexes = refineVertices(
    track,
    overviewIndexes,
    selectDetailWindow(track, viewport, null)!,
  );
  return stretches.flatMap(stretch => traceStretch(track, indexes, stretch)).flat();
}

function drawProfile() {
  const plot = createPlot(route.profile, CHART_SIZE.width, CHART_SIZE.height);
  layOutPins(plot, route.profile, analysis.hazards);
  return buildBands(plot, route.profile, hazardStretches, []).flatMap(band => band.points);
}

/** Reports CPU time, which other processes disturb less than elapsed time. */
function measureTask(runTask: () => { length: number }) {
  const startUsage = process.cpuUsage();
  const itemCounts = Array.from({ length: RUN_COUNT }, () => runTask().length);
  const { user, system } = process.cpuUsage(startUsage);
  return {
    'CPU ms': Number(((user + system) / 1000 / RUN_COUNT).toFixed(1)),
    items: itemCounts[0],
  };
}

console.table({
  'decode the track': measureTask(() => decodeTrack(route).lats),
  'draw the map at the opening zoom': measureTask(() => drawOverview(hazardStretches)),
  'draw the profile': measureTask(drawProfile),
  'group the pins': measureTask(() => createClusterIndex(analysis.hazards)(10)),
  'draw the map at zoom 13': measureTask(() => drawZoomedIn(13)),
  'draw the map at zoom 17': measureTask(() => drawZoomedIn(17)),
  'draw the speed limit layer': measureTask(() =>
    drawOverview(listLayerStretches(analysis, 'speedLimit')),
  ),
  'find the passes at a tap': measureTask(() =>
    listPasses(track, projectOntoTrack(track, middle).distanceM),
  ),
  'describe a point': measureTask(() => [describePoint(route, middleM)]),
});
