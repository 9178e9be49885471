import { v5, version } from 'uuid';

/** Changing it would make a new release duplicate the copies of an old one. */
const ID_NAMESPACE = '7c1f4b0e-52d3-4a8e-9b67-3e0d5a9c21f4';
const NAME_BASED_UUID_VERSION = 5;

/** Returns the same UUID on every device. `v5` hashes in JavaScript and needs no `crypto` global. */
export function deriveId(scopeId: string, sourceId: string): string {
  return v5(`${scopeId}:${sourceId}`, ID_NAMESPACE);
}

export function isDerivedId(id: string): boolean {
  return version(id) === NAME_BASED_UUID_VERSION;
}
