import { buildPlace, TEST_POSITION } from '../../test/support/builders';
import { createDraft, createEditDraft, getDraftDetails } from './placeDraft';

const listing = {
  name: 'Café Lune',
  address: 'Maldonado 2130',
  providerId: 'p_1',
  hoursJson: '{}',
};

it.each(['cafe lune', 'Lune', 'Café Lune (terrace)'])('gives the listed hours to "%s"', (name) => {
  expect(getDraftDetails(createDraft(TEST_POSITION, { name }), listing).hoursJson).toBe('{}');
});

it.each(['Café Sol', 'Lu', ''])('gives only the listed address to "%s"', (name) => {
  expect(getDraftDetails(createDraft(TEST_POSITION, { name }), listing)).toEqual({
    address: 'Maldonado 2130',
    providerId: null,
    hoursJson: null,
  });
});

it('gives a renamed place the hours that are listed under its provider ID', () => {
  const draft = createEditDraft(buildPlace({ name: 'Our corner', providerId: 'p_1' }));

  expect(getDraftDetails(draft, listing).hoursJson).toBe('{}');
});
