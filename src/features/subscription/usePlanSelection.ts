import { useState } from 'react';
import type { SubscriptionProduct } from '@/domain/billing';
import { useStoreProducts, type StoreProducts } from '@/state/subscription/useStoreProducts';

export interface PlanSelection extends StoreProducts {
  /** Undefined until the store replies. */
  selectedProduct: SubscriptionProduct | undefined;
  selectProduct(productId: string): void;
}

/** The store's plans with the yearly one first, which is also the default selection. */
export function usePlanSelection(): PlanSelection {
  const storeProducts = useStoreProducts();
  const [selectedProductId, selectProduct] = useState<string | null>(null);
  const products = [...storeProducts.products].sort((a, b) => b.price - a.price);
  const selectedProduct = products.find(({ productId }) => productId === selectedProductId);

  return {
    ...storeProducts,
    products,
    selectedProduct: selectedProduct ?? products[0],
    selectProduct,
  };
}
