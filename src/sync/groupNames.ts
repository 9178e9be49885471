import { MAX_GROUP_NAME_LENGTH } from '../domain/inputs';
import { countCharacters } from '../domain/text';

/** Translated text for the groups that sync creates. */
export interface GroupNames {
  default: string;
  copySuffix: string;
}

export function formatCopyName(name: string, { copySuffix }: GroupNames): string {
  const maxLength = MAX_GROUP_NAME_LENGTH - countCharacters(copySuffix);

  return Array.from(name).slice(0, maxLength).join('').trimEnd() + copySuffix;
}
