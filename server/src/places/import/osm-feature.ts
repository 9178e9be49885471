import type { Coordinates } from '../geometry.js';

export type OsmElementType = 'node' | 'way' | 'relation';
export type OsmTags = Partial<Record<string, string>>;

/** An OpenStreetMap element reduced to one point. */
export interface OsmFeature extends Coordinates {
  providerId: string;
  tags: OsmTags;
}

/** Nodes, ways and relations have separate ID ranges, so the type is part of the ID. */
export function getProviderId(type: OsmElementType, id: number): string {
  return `osm:${type}/${id}`;
}
