import { MAX_ZOOM } from './projection';

/**
 * Each collection feeds two sources. Mapbox can hide a whole source when its glyphs fail to load,
 * so only `labels` has text layers.
 */
export interface SourceIds {
  pins: string;
  labels: string;
}

export const PLACE_SOURCES: SourceIds = { pins: 'verdue-places', labels: 'verdue-place-labels' };

export const OVERLAY_SOURCES: SourceIds = {
  pins: 'verdue-overlays',
  labels: 'verdue-overlay-labels',
};

/** Clustering never ends, so that places at one coordinate show their count at every zoom. */
export const CLUSTER_OPTIONS = {
  cluster: true,
  clusterRadius: 52,
  clusterMaxZoom: MAX_ZOOM,
  maxzoom: MAX_ZOOM + 1,
  clusterProperties: {
    maxDueRatio: [
      ['max', ['accumulated'], ['get', 'maxDueRatio']],
      ['get', 'dueRatio'],
    ],
  },
};
