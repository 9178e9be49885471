import type { Database, Transaction } from '../../database/database.js';
import { osmAddressTable } from '../osm-address.table.js';
import { osmPlaceTable } from '../osm-place.table.js';
import { getCentroid } from './centroid.js';
import { getProviderId, type OsmFeature } from './osm-feature.js';
import { type OsmNode, readOsmFile } from './read-osm-file.js';
import { type SavedRows, saveFeatures, vacuumPlaceTables } from './save-features.js';
import { createStagingTables, readStagedShapes, type Shape, stageBlock } from './staging-tables.js';

export interface ImportOptions {
  filePath: string;
  /** Deletes the places and addresses that are not in the file. */
  shouldReplace?: boolean;
  /** `progress` runs from 0 to 1 in each phase. */
  onProgress?: (phase: string, progress: number) => void;
}

export interface ImportSummary {
  placeCount: number;
  placeWithHoursCount: number;
  addressCount: number;
  /** Ways and relations whose nodes are all missing from the file. */
  skippedCount: number;
}

/** Imports in one transaction: lookups see the old rows until it commits, or for good if it fails. */
export async function importOsmFile(
  database: Database,
  options: ImportOptions,
): Promise<ImportSummary> {
  const summary = await database.transaction(async (transaction) => {
    if (options.shouldReplace) {
      await transaction.delete(osmPlaceTable);
      await transaction.delete(osmAddressTable);
    }

    return importElements(transaction, options);
  });

  await vacuumPlaceTables(database);

  return summary;
}

async function importElements(
  transaction: Transaction,
  { filePath, onProgress }: ImportOptions,
): Promise<ImportSummary> {
  const summary = { placeCount: 0, placeWithHoursCount: 0, addressCount: 0, skippedCount: 0 };
  await createStagingTables(transaction);

  let stagedShapeCount = 0;
  for await (const block of readOsmFile(filePath)) {
    addToSummary(summary, await saveFeatures(transaction, getNodeFeatures(block.nodes)));
    stagedShapeCount += await stageBlock(transaction, block);
    onProgress?.('Reading the file', block.progress);
  }

  let processedShapeCount = 0;
  for await (const shapes of readStagedShapes(transaction)) {
    const features = getShapeFeatures(shapes);

    addToSummary(summary, await saveFeatures(transaction, features));
    summary.skippedCount += shapes.length - features.length;
    processedShapeCount += shapes.length;
    onProgress?.('Locating ways and relations', processedShapeCount / stagedShapeCount);
  }

  return summary;
}

function getNodeFeatures(nodes: OsmNode[]): OsmFeature[] {
  return nodes.flatMap(({ id, tags, lat, lon }) =>
    tags ? { providerId: getProviderId('node', id), tags, lat, lng: lon } : [],
  );
}

function getShapeFeatures(shapes: Shape[]): OsmFeature[] {
  return shapes
    .filter(({ lines }) => lines.length > 0)
    .map(({ providerId, tags, lines }) => ({ providerId, tags, ...getCentroid(lines) }));
}

function addToSummary(summary: ImportSummary, { places, addresses }: SavedRows): void {
  summary.placeCount += places.length;
  summary.placeWithHoursCount += places.filter(({ hours }) => hours !== null).length;
  summary.addressCount += addresses.length;
}
