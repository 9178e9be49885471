import { account } from './account';
import { common } from './common';
import { due } from './due';
import { groups } from './groups';
import { history } from './history';
import { hours } from './hours';
import { importExport } from './importExport';
import { lists } from './lists';
import { location } from './location';
import { map } from './map';
import { nearby } from './nearby';
import { placeForm } from './placeForm';
import { placeSheet } from './placeSheet';
import { plan } from './plan';
import { privacy } from './privacy';
import { search } from './search';
import { settings } from './settings';
import { sharing } from './sharing';
import { sync } from './sync';
import { visits } from './visits';

export const en = {
  account,
  common,
  due,
  groups,
  history,
  hours,
  importExport,
  lists,
  location,
  map,
  nearby,
  placeForm,
  placeSheet,
  plan,
  privacy,
  search,
  settings,
  sharing,
  sync,
  visits,
} as const;
