// Encodes small .osm.pbf files. Field numbers follow the format's osmformat.proto and fileformat.proto.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';
import { onTestFinished } from 'vitest';

import type { OsmElement } from '../../src/places/import/read-osm-file.js';

const COORDINATE_UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

const BLOB_HEADER = { type: 1, dataSize: 3 };
const BLOB = { rawSize: 2, zlibData: 3 };
const HEADER_BLOCK = { requiredFeatures: 4 };
const DATA_BLOCK = { stringTable: 1, group: 2 };
const STRING_TABLE = { strings: 1 };
const GROUP = { node: 1, way: 3, relation: 4 };
const ELEMENT = {
  id: 1,
  keys: 2,
  values: 3,
  lat: 8,
  lon: 9,
  refs: 8,
  roles: 8,
  memberIds: 9,
  memberTypes: 10,
};

/** Gives each element a block of its own. */
export function encodeOsmFile(elements: OsmElement[]) {
  const header = encodeMessage((pbf) =>
    pbf.writeStringField(HEADER_BLOCK.requiredFeatures, 'OsmSchema-V0.6'),
  );

  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    ...elements.map((element) => encodeFileBlock('OSMData', encodeDataBlock(element))),
  ]);
}

/** Returns the path of a file that is deleted after the current test. */
export async function writeTemporaryFile(content: Uint8Array | string) {
  const directory = await mkdtemp(join(tmpdir(), 'verdue-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const filePath = join(directory, 'extract.osm.pbf');
  await writeFile(filePath, content);

  return filePath;
}

function encodeFileBlock(type: string, data: Uint8Array) {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(BLOB.rawSize, data.length);
    pbf.writeBytesField(BLOB.zlibData, deflateSync(data));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(BLOB_HEADER.type, type);
    pbf.writeVarintField(BLOB_HEADER.dataSize, blob.length);
  });

  const headerLength = Buffer.alloc(Uint32Array.BYTES_PER_ELEMENT);
  headerLength.writeUInt32BE(header.length);

  return Buffer.concat([headerLength, header, blob]);
}

function encodeDataBlock(element: OsmElement) {
  const strings = [''];
  const encodedElement = encodeElement(element, (text) => strings.push(text) - 1);
  const group = encodeMessage((pbf) => pbf.writeBytesField(GROUP[element.type], encodedElement));
  const stringTable = encodeMessage((pbf) =>
    strings.forEach((text) => pbf.writeStringField(STRING_TABLE.strings, text)),
  );

  return encodeMessage((pbf) => {
    pbf.writeBytesField(DATA_BLOCK.stringTable, stringTable);
    pbf.writeBytesField(DATA_BLOCK.group, group);
  });
}

function encodeElement(element: OsmElement, addString: (text: string) => number) {
  return encodeMessage((pbf) => {
    pbf.writePackedVarint(ELEMENT.keys, Object.keys(element.tags ?? {}).map(addString));
    pbf.writePackedVarint(
      ELEMENT.values,
      Object.values(element.tags ?? {})
        .map(String)
        .map(addString),
    );

    if (element.type === 'node') {
      pbf.writeSVarintField(ELEMENT.id, element.id);
      pbf.writeSVarintField(ELEMENT.lat, Math.round(element.lat * COORDINATE_UNITS_PER_DEGREE));
      pbf.writeSVarintField(ELEMENT.lon, Math.round(element.lon * COORDINATE_UNITS_PER_DEGREE));
    } else if (element.type === 'way') {
      pbf.writeVarintField(ELEMENT.id, element.id);
      pbf.writePackedSVarint(ELEMENT.refs, encodeDeltas(element.refs));
    } else {
      const { id, members } = element;
      const roles = members.map(({ role }) => addString(role));
      const memberTypes = members.map(({ type }) => MEMBER_TYPES.indexOf(type));

      pbf.writeVarintField(ELEMENT.id, id);
      pbf.writePackedVarint(ELEMENT.roles, roles);
      pbf.writePackedSVarint(ELEMENT.memberIds, encodeDeltas(members.map(({ ref }) => ref)));
      pbf.writePackedVarint(ELEMENT.memberTypes, memberTypes);
    }
  });
}

function encodeDeltas(values: number[]) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeMessage(writeFields: (pbf: Pbf) => void) {
  const pbf = new Pbf();
  writeFields(pbf);

  return pbf.finish();
}
