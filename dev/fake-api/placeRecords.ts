/** The fixed place data of the fake API: made-up places in and around the demo district. */
import type { OpeningHours, PlaceSearchResult } from '../../src/api/generated';
import { WEEKDAYS } from '../../src/domain/weeklyHours';

function createDailyHours(opening: string, closing: string): OpeningHours {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [opening, closing]]));
}

export const PLACE_RECORDS = {
  granoFino: {
    providerId: 'p_1',
    name: 'Grano Fino',
    category: 'cafe',
    lat: -34.9017,
    lng: -56.1612,
    address: 'Requena 1020',
    hours: createDailyHours('08:00', '18:00'),
  },
  dosTazas: {
    providerId: 'p_2',
    name: 'Dos Tazas',
    category: 'cafe',
    lat: -34.908,
    lng: -56.1612,
    address: null,
    hours: null,
  },
  tallerDePasta: {
    providerId: 'p_3',
    name: 'Taller de Pasta',
    category: 'restaurant',
    lat: -34.9035,
    lng: -56.165,
    address: 'Juan Paullier 1184',
    hours: createDailyHours('19:00', '23:30'),
  },
  cafeDelPuerto: {
    providerId: 'p_4',
    name: 'Café del Puerto',
    category: 'cafe',
    lat: -34.9058,
    lng: -56.2116,
    address: 'Piedras 237',
    hours: null,
  },
} satisfies Record<string, PlaceSearchResult>;

/** An address with no named place near it. */
export const ADDRESS_RECORD = { lat: -34.9035, lng: -56.1612, address: 'Francisco Araucho 1382' };
