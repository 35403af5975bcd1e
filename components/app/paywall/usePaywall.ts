import { useEffect, useState } from 'react';

import { useCommandRunner } from '@/screens/contexts/CommandRunnerContext';
import { useFeedback } from '@/screens/contexts/FeedbackContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { describeFailure } from '@/services/commandErrors';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { translate } from '@/src/i18n/translate';
import type { Product, ProductId } from '@/src/types/entitlement';

type StoreRequest = 'products' | 'purchase' | 'restore';

type Paywall = {
  products: Product[];
  pendingRequest: StoreRequest | null;
  failureMessage: string | null;
  reloadProducts: () => void;
  purchaseProduct: (productId: ProductId) => void;
  restorePurchases: () => void;
};

/** The Paywall's store requests. Getting Premium closes it and continues the command that opened it. */
export function usePaywall(): Paywall {
  const { entitlement } = useRuntime();
  const { runCommand, takeLockedCommand } = useCommandRunner();
  const { showMessage } = useFeedback();
  const navigation = useAppNavigation();
  const [lockedCommand] = useState(takeLockedCommand);
  const [products, setProducts] = useState<Product[]>([]);
  const [pendingRequest, setPendingRequest] = useState<StoreRequest | null>('products');
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  useEffect(() => {
    if (pendingRequest !== 'products') return;
    void entitlement
      .loadProducts()
      .then(setProducts, (error: unknown) => setFailureMessage(describeFailure(error)))
      .finally(() => setPendingRequest(null));
  }, [entitlement, pendingRequest]);

  function beginRequest(request: StoreRequest): void {
    setFailureMessage(null);
    setPendingRequest(request);
  }

  async function requestPremium(request: StoreRequest, sendRequest: () => Promise<void>): Promise<void> {
    beginRequest(request);
    try {
      await sendRequest();
    } catch (error) {
      setFailureMessage(describeFailure(error));
      return setPendingRequest(null);
    }
    showMessage(translate('paywall.unlocked'));
    if (!navigation.isFocused()) return;
    navigation.goBack();
    if (lockedCommand) runCommand(lockedCommand);
  }

  return {
    products,
    pendingRequest,
    failureMessage,
    reloadProducts: () => beginRequest('products'),
    purchaseProduct: (productId) => requestPremium('purchase', () => entitlement.purchaseProduct(productId)),
    restorePurchases: () => requestPremium('restore', entitlement.restorePurchases),
  };
}
