import { type FileHandle, open } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';

import { OSMTransform } from 'osm-pbf-parser-node';

import type { OsmElementType, OsmTags } from './osm-feature.js';

export interface OsmNode {
  type: 'node';
  id: number;
  tags?: OsmTags;
  lat: number;
  lon: number;
}

export interface OsmWay {
  type: 'way';
  id: number;
  tags?: OsmTags;
  refs: number[];
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  tags?: OsmTags;
  members: { type: OsmElementType; ref: number; role: string }[];
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

export interface OsmBlock {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
  /** The part of the file read so far, from 0 to 1. */
  progress: number;
}

const FILE_SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 32;

/** OSMTransform throws on damaged input, which would end the process instead of the stream. */
class OsmParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

/** Streams the blocks of an .osm.pbf file. A block usually holds 8,000 elements. */
export async function* readOsmFile(filePath: string): AsyncGenerator<OsmBlock> {
  const file = await open(filePath).catch((error: NodeJS.ErrnoException) => {
    const reason = error.code === 'ENOENT' ? 'the file does not exist' : error.message;

    throw new Error(`Cannot open ${filePath}: ${reason}`);
  });

  try {
    await checkSignature(file);
    yield* readBlocks(file);
  } catch (error) {
    throw new Error(
      `${filePath} is damaged or is not an .osm.pbf file: ${(error as Error).message}`,
    );
  } finally {
    await file.close();
  }
}

/** Without this check, the parser buffers all of a file in another format before it fails. */
async function checkSignature(file: FileHandle): Promise<void> {
  const { buffer } = await file.read({ buffer: Buffer.alloc(SIGNATURE_SEARCH_BYTES), position: 0 });

  if (!buffer.includes(FILE_SIGNATURE)) {
    throw new Error(`the ${FILE_SIGNATURE} block is missing`);
  }
}

async function* readBlocks(file: FileHandle): AsyncGenerator<OsmBlock> {
  const { size } = await file.stat();
  const source = file.createReadStream();
  const parser = new OsmParser({ withTags: true }, { readableHighWaterMark: 1 });
  const parsedBlocks: AsyncIterable<OsmElement[]> = source.pipe(parser);
  source.on('error', (error) => parser.destroy(error));

  for await (const elements of parsedBlocks) {
    yield {
      nodes: elements.filter((element) => element.type === 'node'),
      ways: elements.filter((element) => element.type === 'way'),
      relations: elements.filter((element) => element.type === 'relation'),
      progress: source.bytesRead / size,
    };
  }
}
