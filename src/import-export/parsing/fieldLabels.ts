/** Recognizes the labels of CSV columns and GeoJSON properties. */
import { cleanText, foldText } from '../../domain/text';

/** In order of preference. Case, accents, spaces and punctuation do not matter. */
const LABELS_BY_FIELD = {
  name: `name, place name, title, business name, location name, restaurant name, venue name,
    shop name, store name, place, restaurant, venue, shop, store, spot,
    nombre, nom, nome, naam, titel, titre, título, titolo, название, タイトル, 名前, 店名`,
  latitude: 'latitude, lat, latitud, latitudine, breitengrad, breite, широта, 緯度, y',
  longitude:
    'longitude, lng, lon, long, longitud, longitudine, längengrad, länge, долгота, 経度, x',
  position: `coordinates, coords, lat lng, lat lon, lat long, gps coordinates, position, gps, wkt,
    coordenadas, coordonnées, koordinaten`,
  // Coordinates in some files, and an address in others.
  location: 'location',
  url: `google maps url, google maps link, google maps, maps url, maps link, map url, map link,
    url, link`,
  group: `group, group name, list, list name, category, folder, collection, tag, type,
    grupo, groupe, gruppe, categoría, catégorie, kategorie, группа, グループ, カテゴリ`,
  address: `address, full address, street address, addr,
    adresse, dirección, indirizzo, endereço, adres, адрес, 住所`,
  note: `note, notes, description, desc, memo, remarks,
    nota, notas, notiz, notizen, notitie, заметка, メモ`,
  comment: `comment, comments, user comment, cmt,
    comentario, comentarios, commentaire, kommentar, комментарий, コメント`,
  lastVisit: `last visit, last visited, last visit date, last visited date, last visited on,
    date of last visit, date last visited, visit date, date visited, visited on,
    última visita, dernière visite, letzter besuch, 最終訪問日`,
};

export type Field = keyof typeof LABELS_BY_FIELD;
export type Columns = ReadonlyMap<Field, number>;
export type FieldTexts = Partial<Record<Field, string>>;

const MAX_LABEL_LENGTH = 60;
const UNITS_AND_PUNCTUATION = /\(.*\)|\[.*\]|[\s_.,:/*#?"°-]/g;

function toLabelKey(label: string): string {
  return foldText(label.slice(0, MAX_LABEL_LENGTH)).replace(UNITS_AND_PUNCTUATION, '');
}

const FIELDS_BY_LABEL_KEY = new Map(
  Object.entries(LABELS_BY_FIELD).flatMap(([field, labels]) =>
    labels
      .split(',')
      .map((label, rank) => [toLabelKey(label), { field: field as Field, rank }] as const),
  ),
);

/** Returns the index in `labels` of each field that is present. */
export function findColumns(labels: readonly string[]): Columns {
  const matches = labels.flatMap((label, index) => {
    const match = FIELDS_BY_LABEL_KEY.get(toLabelKey(label));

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

/** An empty property does not hide a synonym that has a value. */
export function readObjectFields(object: unknown): FieldTexts {
  if (typeof object !== 'object' || object === null) {
    return {};
  }

  const filledProperties = Object.fromEntries(
    Object.entries(object).filter(([, value]) => toText(value) !== ''),
  );

  return readFields(findColumns(Object.keys(filledProperties)), Object.values(filledProperties));
}
