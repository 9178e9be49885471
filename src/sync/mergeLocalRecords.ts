/** "Merge": joins the records that the server has never seen with the account's private ones. */
import { MAX_NOTE_LENGTH } from '../domain/inputs';
import { editPlace } from '../domain/placeEdits';
import { getVisits, upsertVisits, type PlaceEntry } from '../domain/placeEntry';
import { PlaceIndex } from '../domain/placeMatching';
import { isLive, LOCAL_AUTHOR, type Place } from '../domain/records';
import { countCharacters, foldText } from '../domain/text';
import { getGroupEntries, isPrivateGroup, type Draft } from './draft';

const JOINED_FIELDS = ['note', 'address', 'providerId', 'hoursJson'] as const;

function mergeGroups(draft: Draft): void {
  const groups = [...draft.groups.values()].filter(
    (group) => isLive(group) && isPrivateGroup(draft, group.id),
  );
  const accountGroups = groups.filter(({ ownerCode }) => ownerCode !== null);
  const accountIdsByName = new Map(accountGroups.map(({ id, name }) => [foldText(name), id]));

  for (const localGroup of groups.filter(({ ownerCode }) => ownerCode === null)) {
    const groupId = accountIdsByName.get(foldText(localGroup.name));

    if (groupId === undefined) {
      continue;
    }

    for (const entry of getGroupEntries(draft, localGroup.id)) {
      const place = editPlace(entry.place, { groupId }, draft.now);
      draft.entries.set(place.id, { ...entry, place });
    }

    draft.groups.delete(localGroup.id);
  }
}

function joinNotes(accountNote: string | null, localNote: string | null): string | null {
  if (accountNote === null || localNote === null) {
    return accountNote ?? localNote;
  }

  return accountNote.includes(localNote) ? accountNote : `${accountNote}\n\n${localNote}`;
}

function joinPlaces(accountPlace: Place, localPlace: Place, now: number): Place {
  const fields = {
    note: joinNotes(accountPlace.note, localPlace.note),
    address: accountPlace.address ?? localPlace.address,
    providerId: accountPlace.providerId ?? localPlace.providerId,
    hoursJson: accountPlace.hoursJson ?? localPlace.hoursJson,
  };
  const isChanged = JOINED_FIELDS.some((field) => fields[field] !== accountPlace[field]);

  return isChanged ? editPlace(accountPlace, fields, now) : accountPlace;
}

function mergeEntry(draft: Draft, accountEntry: PlaceEntry, localEntry: PlaceEntry): void {
  const place = joinPlaces(accountEntry.place, localEntry.place, draft.now);

  // Two places are better than a truncated note.
  if (countCharacters(place.note ?? '') > MAX_NOTE_LENGTH) {
    return;
  }

  draft.entries.set(place.id, upsertVisits({ ...accountEntry, place }, getVisits(localEntry)));
  draft.entries.delete(localEntry.place.id);
}

function mergePlaces(draft: Draft): void {
  const entries = [...draft.entries.values()].filter(
    ({ place }) => isLive(place) && isPrivateGroup(draft, place.groupId),
  );
  const accountPlaces = new PlaceIndex(
    entries.map(({ place }) => place).filter(({ createdBy }) => createdBy !== LOCAL_AUTHOR),
  );

  for (const localEntry of entries.filter(({ place }) => place.createdBy === LOCAL_AUTHOR)) {
    const match = accountPlaces.findMatch(localEntry.place);
    const accountEntry = match && draft.entries.get(match.id);

    if (accountEntry) {
      mergeEntry(draft, accountEntry, localEntry);
    }
  }
}

/** Must run after a complete pull and before the first push. */
export function mergeLocalRecords(draft: Draft): void {
  mergeGroups(draft);
  mergePlaces(draft);
}
