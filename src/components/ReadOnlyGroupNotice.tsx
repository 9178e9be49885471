import type { ReactNode } from 'react';

import type { Group } from '../domain/records';

export function ReadOnlyGroupNotice(_props: { group: Group }): ReactNode {
  return null;
}
