const EXTENSION = /\.([a-z0-9]+)$/i;

export const TABLE_EXTENSIONS = ['csv', 'tsv'];
export const XML_EXTENSIONS = ['kml', 'gpx'];
export const TEXT_EXTENSIONS = [...TABLE_EXTENSIONS, ...XML_EXTENSIONS, 'json', 'geojson'];
export const ARCHIVE_EXTENSIONS = ['zip', 'kmz'];

export function hasExtension(path: string, extensions: readonly string[]): boolean {
  return extensions.includes(EXTENSION.exec(path)?.[1]?.toLowerCase() ?? '');
}

/** Archives made on Windows can separate directories with a backslash. */
export function getBaseName(path: string): string {
  return path.split(/[/\\]/).at(-1) ?? path;
}

export function getFileStem(path: string): string {
  return getBaseName(path).replace(EXTENSION, '');
}
