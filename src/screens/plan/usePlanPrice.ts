import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';

export function usePlanPrice(): UseQueryResult<string> {
  const { billing } = useServices();

  return useQuery({ queryKey: ['planPrice'], queryFn: () => billing.getPrice() });
}
