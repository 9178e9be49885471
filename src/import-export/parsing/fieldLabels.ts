/** Recognizes the labels of CSV columns and GeoJSON properties. */
import { cleanText, foldText } from '../../domain/text';

/** Folded, without spaces or punctuation, and in order of preference. */
const LABELS_BY_FIELD = {
  name: 'name placename title place businessname locationname restaurant venue nombre nom nome titel titre titulo',
  latitude: 'latitude lat latitud breitengrad breite y',
  longitude: 'longitude lng lon long longitud langengrad lange x',
  position: 'coordinates coords latlng latlon latlong position gps wkt location',
  url: 'url googlemapsurl mapsurl link googlemapslink maplink',
  group: 'group groupname list listname category folder collection tag type grupo groupe gruppe',
  address: 'address fulladdress streetaddress addr adresse direccion',
  note: 'note notes description desc memo remarks nota notas notiz',
  comment: 'comment comments usercomment cmt comentario commentaire kommentar',
  lastVisit:
    'lastvisit lastvisited lastvisitdate lastvisitedon dateoflastvisit visitdate datevisited visitedon',
};

export type Field = keyof typeof LABELS_BY_FIELD;
export type Columns = ReadonlyMap<Field, number>;
export type FieldTexts = Partial<Record<Field, string>>;

const MAX_LABEL_LENGTH = 60;
const UNITS_AND_PUNCTUATION = /\(.*\)|\[.*\]|[\s_.,:/*#?"°-]/g;

const FIELDS_BY_LABEL = new Map(
  Object.entries(LABELS_BY_FIELD).flatMap(([field, labels]) =>
    labels.split(' ').map((label, rank) => [label, { field: field as Field, rank }] as const),
  ),
);

/** Returns the index in `labels` of each field that is present. */
export function findColumns(labels: readonly string[]): Columns {
  const matches = labels.flatMap((label, index) => {
    const key = foldText(label.slice(0, MAX_LABEL_LENGTH)).replace(UNITS_AND_PUNCTUATION, '');
    const match = FIELDS_BY_LABEL.get(key);

    return match ? [{ ...match, index }] : [];
  });
  const columns = new Map<Field, number>();

  for (const { field, index } of matches.sort((first, second) => first.rank - second.rank)) {
    if (!columns.has(field)) {
      columns.set(field, index);
    }
  }

  return columns;
}

/** Returns an empty string for a value that is neither a string nor a number. */
export function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? cleanText(String(value)) : '';
}

export function readFields(columns: Columns, values: readonly unknown[]): FieldTexts {
  const fields: FieldTexts = {};

  columns.forEach((index, field) => {
    fields[field] = toText(values[index]);
  });

  return fields;
}

export function readObjectFields(object: unknown): FieldTexts {
  if (typeof object !== 'object' || object === null) {
    return {};
  }

  return readFields(findColumns(Object.keys(object)), Object.values(object));
}
