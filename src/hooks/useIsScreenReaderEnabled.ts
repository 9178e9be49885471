import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => screenReader.addListener(setIsEnabled), [screenReader]);

  return isEnabled;
}
