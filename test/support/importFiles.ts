import { zipSync } from 'fflate';

import { applyImport } from '../../src/import-export/applyImport';
import { exportBackup } from '../../src/import-export/exportBackup';
import { parseImportFile } from '../../src/import-export/parseImportFile';
import { planImport } from '../../src/import-export/planImport';
import { listSavedPlaces, listVisitDates } from '../../src/import-export/savedRecords';
import type { AppStore } from '../../src/store/appState';
import { selectVisibleGroups } from '../../src/store/selectors';
import { TEST_TODAY } from './builders';

type Content = string | Uint8Array;

export function toBytes(content: Content) {
  return typeof content === 'string' ? new Uint8Array(new TextEncoder().encode(content)) : content;
}

export function buildCsv(...rows: string[]) {
  return ['name,latitude,longitude,group,last visit,note', ...rows].join('\n');
}

export function buildFeature(coordinates: unknown[], properties: object) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

export function buildGeoJson(...features: unknown[]) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function buildPlacemark(name: string, children = '') {
  return `<Placemark><name>${name}</name>${children}<Point><coordinates>9.19,45.46,0</coordinates></Point></Placemark>`;
}

export function buildKml(children: string) {
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Milan</name>${children}</Document></kml>`;
}

export function buildGpx(children: string) {
  return `<gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:osmand="https://osmand.net">${children}</gpx>`;
}

export function buildZip(contentsByPath: Record<string, Content>) {
  return zipSync(
    Object.fromEntries(
      Object.entries(contentsByPath).map(([path, content]) => [path, toBytes(content)]),
    ),
  );
}

export function parseFile(name: string, content: Content, options = {}) {
  return parseImportFile(name, toBytes(content), options);
}

export async function planFile(store: AppStore, text: string, targetGroupId: string | null = null) {
  const parsed = await parseFile('Favorites', text);

  return planImport(store.getState(), parsed, { today: TEST_TODAY, targetGroupId });
}

export async function importFile(
  store: AppStore,
  text: string,
  targetGroupId: string | null = null,
) {
  return applyImport(store, await planFile(store, text, targetGroupId));
}

export async function createBackupText(store: AppStore) {
  const [file] = await exportBackup(store.getState(), TEST_TODAY);

  return file.text;
}

export function listPlaces(store: AppStore) {
  return listSavedPlaces(store.getState()).map(({ entry, group }) => ({
    name: entry.place.name,
    group: group.name,
    dates: listVisitDates(entry),
  }));
}

export function listGroupNames(store: AppStore) {
  return selectVisibleGroups(store.getState()).map(({ name }) => name);
}
