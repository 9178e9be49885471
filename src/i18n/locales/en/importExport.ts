export const importExport = {
  title: 'Import and export',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  start: {
    title: 'Bring your places in',
    message: 'From another map app or a spreadsheet. You see a preview before anything changes.',
    privacy: 'Files are read and written on this phone. No account is needed.',
  },
  sources: {
    title: 'Where to get your file',
    googleMaps: {
      name: 'Google Maps',
      formats: 'Takeout ZIP, JSON or CSV',
      steps:
        'At takeout.google.com, select only “Maps (your places)” and “Saved”, and download the ZIP. Then choose it here as it is.\n\nGoogle leaves the position out of many places in lists. Verdue shows those so that you can find each in Search.',
    },
    mapApps: {
      name: 'Mapstr and other map apps',
      formats: 'GeoJSON, KML, KMZ or GPX',
      steps:
        'Look for Export or Share in the app that has your places, such as Mapstr, Google My Maps, OsmAnd or Organic Maps. Save the file to this phone and choose it here.\n\nFolders and tags become groups.',
    },
    spreadsheet: {
      name: 'A spreadsheet',
      formats: 'CSV from Excel, Numbers or Sheets',
      steps:
        'Give it the columns Name, Latitude and Longitude. Group, Address, Note and Last visit are optional.\n\nSave it as “CSV UTF-8” and choose it here.',
    },
  },
  progress: {
    reading: 'Reading your file',
    saving: 'Adding your places',
    percent: '{{percent}}%',
  },
  preview: {
    announcement: 'Preview of {{fileName}}',
    failed: 'The import failed, and nothing was changed',
    nothingChanged: 'Nothing is imported yet',
    added: '+{{count, number}}',
    newPlaces_one: 'place',
    newPlaces_other: 'places',
    newVisits_one: 'visit',
    newVisits_other: 'visits',
    newGroups_one: 'group',
    newGroups_other: 'groups',
    ignoredColumns_one: 'Column left out: {{labels}}',
    ignoredColumns_other: 'Columns left out: {{labels}}',
    ignoredColumnsHint: 'To keep a column, name it Group, Address, Note or Last visit.',
    destination: 'Add to',
    fileGroups: 'The file’s groups',
    sharedTitle: 'This group is shared',
    sharedMessage: 'Everyone in {{name}} will see these places, with their notes and visits.',
    tabsLabel: 'Rows to show',
    tabs: {
      new: 'New {{count, number}}',
      saved: 'Saved {{count, number}}',
      skipped: 'Skipped {{count, number}}',
    },
    empty: {
      new: 'This file has no new places.',
      saved: 'None of these places is saved yet.',
      skipped: 'Every row could be read.',
    },
    newGroup: 'New group',
    neverVisited: 'Never visited',
    lastVisit: 'Last visit {{date}}',
    shortened: {
      name: 'Name shortened, and kept in full in the note',
      details: 'The note or address was too long and is shortened',
    },
    savedIn: 'In {{name}}',
    addsVisits_one: '+{{count, number}} visit',
    addsVisits_other: '+{{count, number}} visits',
    withheldVisits_one: 'Pick this shared group above to add {{count, number}} visit',
    withheldVisits_other: 'Pick this shared group above to add {{count, number}} visits',
    importPlaces_one: 'Import {{count, number}} place',
    importPlaces_other: 'Import {{count, number}} places',
    importVisits_one: 'Import {{count, number}} visit',
    importVisits_other: 'Import {{count, number}} visits',
    importGroups_one: 'Import {{count, number}} group',
    importGroups_other: 'Import {{count, number}} groups',
    nothingToImport: 'Nothing to import',
  },
  sections: {
    alreadySaved: 'Already saved',
    needsPosition: 'Needs a position',
    leftOut: 'Left out',
  },
  skipped: {
    unnamed: 'No name',
    row: 'Row {{rowNumber, number}}',
    find: 'Find',
    findPlace: 'Find {{name}}',
    sameNameSaved: 'You have a place of this name',
    reasons: {
      needsPosition: 'No position in the file',
      invalidPosition: 'The position is not valid',
      notAPoint: 'A route or an area, not a place',
      invalidDate: 'Last visit is not a date',
      futureDate: 'Last visit is in the future',
      extraCells: 'A comma or separator splits one of its cells',
      duplicate: 'Listed twice, so joined with the first',
      review: 'A review, not a saved place',
      unreadableRow: 'Could not be read',
      unreadableFile: 'No places read. Unpack it and choose it by itself.',
    },
  },
  dateQuestion: {
    title: 'Which date is {{text}}?',
    dayFirst: '{{date}} (day first)',
    monthFirst: '{{date}} (month first)',
    yearFirst: '{{date}} (year first)',
    message:
      'Row {{rowNumber, number}} can be read in more than one way. Your answer applies to the whole file.',
  },
  problems: {
    damaged: {
      title: 'This file is damaged',
      message:
        'It is incomplete, password-protected or was edited by hand. Export or download it again.',
    },
    missingColumns: {
      title: 'No name column found',
      message: 'Add a header row with Name, Latitude and Longitude above your places.',
    },
    nestedArchive: {
      title: 'This ZIP holds another archive',
      message: 'Unpack it in your Files app, then choose the ZIP or KMZ that was inside.',
    },
    networkLink: {
      title: 'This file only links to a map',
      message:
        'In Google My Maps, export it again with “Keep data up to date with network link KML” turned off.',
    },
    newerVersion: {
      title: 'Update Verdue to open this',
      message:
        'This backup was made by a newer version of Verdue. Update the app, then choose it again.',
    },
    noPlaces: {
      title: 'This file has no places',
      message: 'Check that you exported the right list, then choose it again.',
    },
    notUtf8: {
      title: 'Save this file as UTF-8',
      message:
        'Its names would come out garbled. In Excel, choose Save As, then “CSV UTF-8”. In other apps, pick UTF-8 when you save.',
    },
    readFailed: {
      title: 'This file could not be opened',
      message: 'If it is in cloud storage, download it to this phone first.',
    },
    tooDeep: {
      title: 'This file is nested too deeply',
      message: 'Move its places into fewer levels of folders and export it again.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'The limit is {{limit, number}} MB, packed or unpacked. Export fewer lists at a time.',
    },
    tooManyFiles: {
      title: 'This ZIP holds too many files',
      message:
        'The limit is {{limit, number}}. Unpack it in your Files app and choose the file with your places.',
    },
    tooManyGroups: {
      title: 'This file names too many groups',
      message:
        'The limit is {{limit, number}} in one import. Check that its Group column holds groups, or remove it.',
    },
    tooManyRows: {
      title: 'This file has too many rows',
      message: 'The limit is {{limit, number}} in one import. Split it and import each part.',
    },
    unbalancedQuote: {
      title: 'A quotation mark is out of place',
      message:
        'Check row {{rowNumber, number}}, or open the file in a spreadsheet and save it again.',
    },
    unsupportedFormat: {
      title: 'Verdue can’t read this kind of file',
      message:
        'Choose a CSV, GeoJSON, KML, KMZ or GPX file, or a ZIP of them. Save a workbook as “CSV UTF-8” first.',
    },
    xmlTooLarge: {
      title: 'This file is too large',
      message:
        'The limit for KML and GPX is {{limit, number}} MB. Export one layer at a time, without tracks.',
    },
  },
  done: {
    title: 'Import complete',
    placesAdded: '{{places}} added from {{fileName}}',
    placesAndVisitsAdded: '{{places}} and {{visits}} added from {{fileName}}',
    lastImport: 'Review or undo last import',
    showOnMap: 'Show on the map',
  },
  undo: {
    action: 'Undo import',
    undone: 'Import undone',
    undoneExcept_one: 'Import undone. {{count, number}} place that changed since was kept.',
    undoneExcept_other: 'Import undone. {{count, number}} places that changed since were kept.',
  },
  resume: 'Back to import',
  export: {
    title: 'Take your places out',
    backup: { title: 'Export a backup', subtitle: 'All places and visits, as GeoJSON' },
    csv: { title: 'Export a spreadsheet', subtitle: 'One row per place, as CSV' },
    preparing: 'Preparing… {{percent}}%',
    failed: 'The file could not be shared. Check that this phone has free space.',
    partsTitle: 'Your backup has {{count}} files',
    partsMessage: 'It is too large for one. Save them all, and import each to restore everything.',
    sharePart: 'File {{number}} of {{total}}',
  },
} as const;
