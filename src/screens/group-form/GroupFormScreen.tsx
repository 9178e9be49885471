import type { ReactNode } from 'react';

export function GroupFormScreen(): ReactNode {
  return null;
}
