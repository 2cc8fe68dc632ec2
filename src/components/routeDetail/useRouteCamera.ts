import { useRef, useState } from 'react';

import { containsBounds } from '../../geometry/detailWindow';
import type { Stretch } from '../../geometry/stretches';
import type { Track } from '../../geometry/track';
import type { Coordinate, MapCamera, MapViewport } from '../../services';
import { createRouteCamera, createStretchCamera } from '../map/cameras';

/** Near enough to tell roads apart. */
const MIN_POINT_ZOOM = 13.5;

export type RouteCamera = ReturnType<typeof useRouteCamera>;

export function useRouteCamera(track: Track) {
  const [camera, setCamera] = useState(() => createRouteCamera(track));
  const [isRouteInView, setIsRouteInView] = useState(true);
  const viewportRef = useRef<MapViewport>(null);

  function moveCamera(nextCamera: MapCamera) {
    setCamera(({ revision = 0 }) => ({ ...nextCamera, revision: revision + 1 }));
  }

  return {
    camera,
    isRouteInView,
    getViewport: () => viewportRef.current,
    recordViewport(viewport: MapViewport) {
      viewportRef.current = viewport;
      setIsRouteInView(containsBounds(viewport.bounds, track.bounds));
    },
    showRoute: () => moveCamera(createRouteCamera(track)),
    showCoordinate({ lat, lon }: Coordinate) {
      const zoom = Math.max(viewportRef.current?.zoom ?? 0, MIN_POINT_ZOOM);
      moveCamera({ center: { lat, lon }, zoom });
    },
    showStretch: (stretch: Stretch) => moveCamera(createStretchCamera(track, stretch)),
  };
}
