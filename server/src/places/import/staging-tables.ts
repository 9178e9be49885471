// Ways and relations refer to their nodes by ID. Temporary tables resolve those references, so
// that the importer's memory does not grow with the extract.
import { sql } from 'drizzle-orm';

import type { Transaction } from '../../database/database.js';
import type { Coordinates } from '../geometry.js';
import { getProviderId, type OsmTags } from './osm-feature.js';
import type { OsmBlock, OsmRelation, OsmWay } from './read-osm-file.js';
import { isPlaceOrAddress } from './tag-mapping.js';

/** A way or relation. `lines` is empty when the extract holds none of its nodes. */
export type Shape = { providerId: string; tags: OsmTags; lines: Coordinates[][] };

const SHAPE_BATCH_SIZE = 2_000;

export async function createStagingTables(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`
    CREATE TEMPORARY TABLE staged_node (id bigint, lat float8, lng float8) ON COMMIT DROP;
    CREATE TEMPORARY TABLE staged_way (id bigint, "nodeIds" bigint[]) ON COMMIT DROP;
    CREATE TEMPORARY TABLE staged_shape (
      "providerId" text, tags text, "wayIds" bigint[], "nodeIds" bigint[]
    ) ON COMMIT DROP;
  `);
}

/** Returns the number of shapes staged. */
export async function stageBlock(transaction: Transaction, block: OsmBlock): Promise<number> {
  const nodes = block.nodes.map(({ id, lat, lon }) => ({ id, lat, lng: lon }));
  const ways = block.ways.map(({ id, refs }) => ({ id, nodeIds: refs }));
  const shapes = [...block.ways, ...block.relations]
    .filter(({ tags }) => tags && isPlaceOrAddress(tags))
    .map((element) => ({
      providerId: getProviderId(element.type, element.id),
      // Text, because PostgreSQL's JSON functions reject a NUL character in any tag.
      tags: JSON.stringify(element.tags),
      ...getOutlineIds(element),
    }));

  await insertRows(transaction, 'staged_node', nodes);
  await insertRows(transaction, 'staged_way', ways);
  await insertRows(transaction, 'staged_shape', shapes);

  return shapes.length;
}

export async function* readStagedShapes(transaction: Transaction): AsyncGenerator<Shape[]> {
  await transaction.execute(sql`
    CREATE INDEX ON staged_node (id);
    CREATE INDEX ON staged_way (id);
    ANALYZE staged_node, staged_way, staged_shape;

    DECLARE shape_cursor NO SCROLL CURSOR FOR
    SELECT shape."providerId", shape.tags, ARRAY(
      SELECT line.points
      FROM (
        SELECT "nodeIds" FROM staged_way WHERE id = ANY(shape."wayIds")
        UNION ALL SELECT shape."nodeIds"
      ) AS member, LATERAL (
        SELECT json_agg(json_build_object('lat', lat, 'lng', lng) ORDER BY ordinality) AS points
        FROM unnest(member."nodeIds") WITH ORDINALITY AS vertex (id) JOIN staged_node USING (id)
      ) AS line
      WHERE line.points IS NOT NULL
    ) AS lines
    FROM staged_shape AS shape;
  `);

  while (true) {
    const { rows } = await transaction.execute<Omit<Shape, 'tags'> & { tags: string }>(
      `FETCH ${SHAPE_BATCH_SIZE} FROM shape_cursor`,
    );
    if (rows.length === 0) {
      return;
    }

    yield rows.map((row) => ({ ...row, tags: JSON.parse(row.tags) as OsmTags }));
  }
}

function getOutlineIds(element: OsmWay | OsmRelation): { wayIds: number[]; nodeIds: number[] } {
  if (element.type === 'way') {
    return { wayIds: [element.id], nodeIds: [] };
  }

  const outerWays = element.members.filter(({ type, role }) => type === 'way' && role !== 'inner');
  const nodes = outerWays.length > 0 ? [] : element.members.filter(({ type }) => type === 'node');

  return { wayIds: outerWays.map(({ ref }) => ref), nodeIds: nodes.map(({ ref }) => ref) };
}

async function insertRows(
  transaction: Transaction,
  tableName: string,
  rows: object[],
): Promise<void> {
  const table = sql.identifier(tableName);

  await transaction.execute(sql`
    INSERT INTO ${table}
    SELECT * FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(rows)})
  `);
}
