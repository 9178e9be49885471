import type { ReactNode } from 'react';

export function SyncSetupCard(): ReactNode {
  return null;
}
