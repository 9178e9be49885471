import { NEVER_VISITED_RATIO } from '../features';
import { CLUSTER_RADIUS } from '../pinImages';
import { PLACE_SOURCES } from '../sources';
import { CLUSTER_COLOR } from './dueColorExpressions';
import {
  buildCircleStyle,
  buildIconStyle,
  buildLayer,
  type Layer,
  type LayerOptions,
} from './layer';

const RING_WIDTH = 4.5;
const HALO_WIDTH = 5;

/** A cluster is ringed in the color of its most due place. A star marks a never-visited one. */
export function buildClusterLayers({ colors, fonts }: LayerOptions): Layer[] {
  const { pins, labels } = PLACE_SOURCES;
  const haloStyle = buildCircleStyle(CLUSTER_RADIUS + HALO_WIDTH, CLUSTER_COLOR, {
    'circle-opacity': 0.28,
  });
  const bodyStyle = buildCircleStyle(CLUSTER_RADIUS - RING_WIDTH, colors.surface, {
    'circle-stroke-color': CLUSTER_COLOR,
    'circle-stroke-width': RING_WIDTH,
  });

  return [
    buildLayer(pins, 'cluster', 'halo', haloStyle),
    buildLayer(pins, 'cluster', 'body', bodyStyle),
    {
      ...buildLayer(pins, 'cluster', 'star', buildIconStyle('cluster-star')),
      filter: ['==', ['get', 'maxDueRatio'], NEVER_VISITED_RATIO],
    },
    buildLayer(labels, 'cluster', 'count', {
      type: 'symbol',
      layout: {
        'text-field': ['to-string', ['get', 'point_count_abbreviated']],
        'text-font': fonts.count,
        'text-size': ['step', ['get', 'point_count'], 14, 100, 12],
        'text-allow-overlap': true,
        'text-padding': 12,
      },
      paint: { 'text-color': colors.text },
    }),
  ];
}
