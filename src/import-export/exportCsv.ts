import Papa from 'papaparse';

import { foldText } from '../domain/text';
import type { SharedFile } from '../services/FileService';
import { TEXT_NEEDING_ESCAPE } from './cellEscaping';
import { forEachInBatches, ignoreProgress, type ProgressListener } from './progress';
import {
  listSavedPlaces,
  listVisitDates,
  type SavedPlace,
  type SavedRecords,
} from './savedRecords';

const HEADER = 'Name,Latitude,Longitude,Group,Address,Note,Last visit,Visits';
const LINE_BREAK = '\r\n';

/** A spreadsheet can be set to split cells at these too. */
const OTHER_DELIMITER = /[;\t]/;

function formatLine({ entry, group }: SavedPlace): string {
  const { name, lat, lng, address, note } = entry.place;
  const dates = listVisitDates(entry);
  const cells = [name, lat, lng, group.name, address, note];
  const escapedCells = Papa.unparse([cells], {
    escapeFormulae: TEXT_NEEDING_ESCAPE,
    quotes: (cell: unknown) => OTHER_DELIMITER.test(String(cell)),
  });

  // The date is not escaped, so that a spreadsheet reads it as a date.
  return [escapedCells, dates.at(-1) ?? '', dates.length].join(',');
}

/** Returns one row per place, ordered by name. */
export async function exportCsv(
  records: SavedRecords,
  today: string,
  onProgress: ProgressListener = ignoreProgress,
): Promise<SharedFile> {
  const rows: { sortKey: string; line: string }[] = [];

  await forEachInBatches(listSavedPlaces(records), onProgress, (saved) => {
    rows.push({ sortKey: foldText(saved.entry.place.name), line: formatLine(saved) });
  });

  // On Android each collator comparison is a native call, which is too slow for 10,000 rows.
  rows.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

  const lines = [HEADER, ...rows.map(({ line }) => line)];

  return {
    name: `verdue-places-${today}.csv`,
    mimeType: 'text/csv',
    // Without the byte order mark, Excel decodes the file with the system's legacy code page.
    text: Papa.BYTE_ORDER_MARK + lines.join(LINE_BREAK) + LINE_BREAK,
  };
}
