import { buildGroup, buildPlace, buildVisit } from '../../dev/sync-client/record-builders.js';
import { MAX_BODY_BYTES } from '../../src/http/json-body.js';
import { MAX_PUSH_RECORD_COUNT } from '../../src/sync/sync.schemas.js';
import { getIds, getOutcome, it } from '../support/sync-fixture.js';

const INVALID_FIELDS = [
  ['group', 'an empty name', { name: '' }],
  ['group', 'a name of 41 characters', { name: 'a'.repeat(41) }],
  ['group', 'an interval of 366 days', { intervalDays: 366 }],
  ['group', 'a fractional interval', { intervalDays: 1.5 }],
  ['group', 'a color name', { color: 'blue' }],
  ['place', 'a malformed ID', { id: 'not-a-uuid' }],
  ['place', 'a NUL in its ID', { id: 'a\0' }],
  ['place', 'an upper-case ID', { id: 'AAAAAAAA-0000-4000-8000-000000000000' }],
  ['place', 'a malformed group ID', { groupId: '42' }],
  ['place', 'a NUL in its note', { note: 'a\0b' }],
  ['place', 'a name of 81 emoji', { name: '🍕'.repeat(81) }],
  ['place', 'a note of 2,001 characters', { note: 'a'.repeat(2001) }],
  ['place', 'an object as its name', { name: { text: 'Café' } }],
  ['place', 'latitude 91', { lat: 91 }],
  ['place', 'a null longitude', { lng: null }],
  ['visit', 'the date 30 February', { date: '2026-02-30' }],
  ['visit', 'the date 29 February 2100', { date: '2100-02-29' }],
  ['visit', 'a date in the year 0', { date: '0000-01-01' }],
  ['visit', 'no updatedAt', { updatedAt: undefined }],
  ['visit', 'an impossible timestamp', { updatedAt: '2026-02-30T00:00:00.000Z' }],
  ['visit', 'a timestamp before 1970', { createdAt: '0001-01-01T00:00:00.000Z' }],
  ['visit', 'a timestamp in the year 9999', { updatedAt: '9999-12-31T23:59:59.999Z' }],
] as const;

describe('POST /sync', () => {
  it.for(INVALID_FIELDS)('rejects only the %s with %s', async ([type, , fields], { shared }) => {
    const buildRecord = {
      group: () => buildGroup(),
      place: () => buildPlace(shared.group.id),
      visit: () => buildVisit(shared.place.id),
    }[type];
    const invalidRecord = { ...buildRecord(), ...fields };
    const validRecord = buildRecord();

    const response = await shared.owner.pushRecords({ [`${type}s`]: [invalidRecord, validRecord] });

    expect(response.rejectedRecords).toEqual([
      { type, id: invalidRecord.id, code: 'invalid_record' },
    ]);
    expect(getIds(response[`${type}s`])).toEqual([validRecord.id]);
  });

  it.for([null, 7, 'text', { id: 7 }])(
    'rejects the item %j with an empty ID',
    async (item, { shared }) => {
      const { rejectedRecords } = await shared.owner.pushRecords({ places: [item] });

      expect(rejectedRecords).toEqual([{ type: 'place', id: '', code: 'invalid_record' }]);
    },
  );

  it.for(['🍕'.repeat(80), 'مقهى <b>"O\'Neill"</b>', 'NULL', '{a,b}\\'])(
    'stores the name %s as typed',
    async (name, { shared }) => {
      await shared.owner.pushRecords({ places: [buildPlace(shared.group.id, { name })] });

      expect((await shared.member.pullPage()).places).toMatchObject([{ name }]);
    },
  );

  it('stores a lone surrogate as the replacement character', async ({ shared }) => {
    const place = buildPlace(shared.group.id, { name: 'Caf\uD83C' });

    const { places } = await shared.owner.pushRecords({ places: [place] });

    expect(places).toMatchObject([{ name: 'Caf\uFFFD' }]);
    expect((await shared.member.pullPage()).places).toEqual(places);
  });

  it.for(['1970-01-01T00:00:00.000Z', '2099-01-01T00:00:00.001Z'])(
    'stores the timestamp %s unchanged',
    async (updatedAt, { shared }) => {
      await shared.owner.pushRecords({ visits: [buildVisit(shared.place.id, { updatedAt })] });

      expect((await shared.member.pullPage()).visits).toMatchObject([{ updatedAt }]);
    },
  );

  it('accepts a full batch of the largest records', async ({ shared }) => {
    // JSON needs six bytes for a control character, more than for any other.
    const buildText = (length: number) => '\u0001'.repeat(length);
    const texts = {
      name: buildText(80),
      address: buildText(300),
      note: buildText(2000),
      providerId: buildText(100),
      hoursJson: buildText(2000),
    };
    const places = Array.from({ length: MAX_PUSH_RECORD_COUNT }, () =>
      buildPlace(shared.group.id, texts),
    );

    const response = await shared.owner.pushRecords({ places });

    expect(getIds(response.places)).toEqual(getIds(places));
  });

  it.for([
    {
      name: '501 records',
      body: JSON.stringify({ groups: [{}], visits: Array(500).fill({}) }),
      status: 400,
    },
    { name: 'a million items', body: `{"visits":[${'0,'.repeat(1e6)}0]}`, status: 400 },
    { name: 'an array', body: '[]', status: 400 },
    { name: 'records that are not an array', body: '{"places":{"length":1}}', status: 400 },
    { name: 'null records', body: '{"places":null}', status: 400 },
    { name: 'deep nesting', body: `{"places":${'['.repeat(1e5)}${']'.repeat(1e5)}}`, status: 400 },
    {
      name: 'an oversized body',
      body: `{"places":["${'a'.repeat(MAX_BODY_BYTES)}"]}`,
      status: 413,
    },
  ])('answers $name with $status', async ({ body, status }, { http, createClient }) => {
    const { authorization } = await createClient();

    const response = await http
      .post('/sync')
      .set('Authorization', authorization)
      .type('json')
      .send(body);

    expect(response.status).toBe(status);
  });
});

describe('parameters', () => {
  it.for([
    ['GET', '/sync?since=yesterday'],
    ['GET', '/sync?since=2026-02-30T00:00:00.000Z'],
    ['GET', '/sync?since=0000-01-01T00:00:00.000Z'],
    ['POST', '/invitations'],
    ['POST', '/invitations/42/accept'],
    ['POST', '/invitations/%00/decline'],
    ['DELETE', '/invitations/42'],
    ['GET', '/groups/42/members'],
    ['DELETE', '/groups/00000000-0000-4000-8000-000000000000/members/%00'],
  ])('refuses the malformed request %s %s', async ([method, path], { createClient }) => {
    const client = await createClient();

    expect(await getOutcome(client.sendRequest(method, path))).toBe('400 validation_failed');
  });
});
