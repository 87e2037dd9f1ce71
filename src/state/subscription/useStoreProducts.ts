import { useQuery } from '@tanstack/react-query';
import type { SubscriptionProduct } from '@/domain/billing';
import { useAppContext } from '../AppContext';
import { withStoreTimeout } from './storeTimeout';
import { refreshInBackground } from './useEntitlementRefresh';

export interface StoreProducts {
  /** Empty until the store replies. */
  products: SubscriptionProduct[];
  status: 'loading' | 'ready' | 'unavailable';
  /** Queries the products and the purchases again. */
  retryQueries(): void;
}

/** Queries the store on each mount, because prices and offer eligibility change. */
export function useStoreProducts(): StoreProducts {
  const context = useAppContext();
  const { data, isError, refetch } = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => withStoreTimeout(context.services.billing.fetchProducts()),
    staleTime: 0,
    throwOnError: false,
  });
  const statusWithoutData = isError ? 'unavailable' : 'loading';

  return {
    products: data ?? [],
    status: data ? 'ready' : statusWithoutData,
    retryQueries() {
      refetch();
      refreshInBackground(context);
    },
  };
}
