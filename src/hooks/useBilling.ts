import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage, isTransientError } from '../lib/errors';
import { queryKeys } from '../lib/queryKeys';
import { submitReceipt } from '../lib/user';
import { useServices, type Plan, type PurchaseResult, type RestoreResult } from '../services';
import { storeUser } from '../stores/session';
import { useIsOnline } from './useIsOnline';
import { useUserMutation } from './useUser';

const RECEIPT_STALE_TIME_MS = 60 * 60 * 1000;

type StoreRequest = Plan | 'restore' | 'entitlement';

export type CheckoutNotice =
  | { kind: 'cancelled' | 'failed' | 'notFound' | 'unavailable' | 'undelivered' | 'offline' }
  | { kind: 'refused'; message: string };

export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: queryKeys.billing.products,
    queryFn: () => billing.products(),
    networkMode: 'offlineFirst',
  });
}

/**
 * Sends the receipt that the store holds until the server accepts or refuses it. This delivers
 * renewals, and a purchase that a lost connection or a closed app interrupted.
 */
export function useReceiptDelivery() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.billing.receiptDelivery,
    async queryFn() {
      const entitlement = await billing.entitlement();
      if (entitlement) {
        const user = await submitReceipt(entitlement.receipt);
        storeUser(user);
        // A request for the user that is in flight may predate the receipt.
        await queryClient.cancelQueries({ queryKey: queryKeys.me });
        void queryClient.invalidateQueries({ queryKey: queryKeys.me });
      }
      return entitlement;
    },
    staleTime: RECEIPT_STALE_TIME_MS,
    retry: (_failureCount, error) => isTransientError(error),
  });
}

/** Obtains a receipt from the store and redeems it. On success the stored user becomes premium. */
export function useCheckout() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const delivery = useReceiptDelivery();
  const redemption = useUserMutation(submitReceipt, { handlesErrors: true });
  const storeRequest = useMutation({
    mutationFn: requestReceipt,
    meta: { handlesErrors: true },
    onMutate: () => redemption.reset(),
    async onSuccess(result) {
      if ('receipt' in result) {
        await redemption.mutateAsync(result.receipt).catch(scheduleDelivery);
      }
    },
  });

  async function requestReceipt(request: StoreRequest): Promise<PurchaseResult | RestoreResult> {
    if (request === 'entitlement') {
      const entitlement = await billing.entitlement();
      return entitlement ? { status: 'restored', receipt: entitlement.receipt } : billing.restore();
    }
    return request === 'restore' ? billing.restore() : billing.purchase(request);
  }

  function scheduleDelivery(redemptionError: unknown) {
    if (isTransientError(redemptionError)) {
      void delivery.refetch();
    }
  }

  function getNotice(): CheckoutNotice | undefined {
    if (!billing.isAvailable) {
      return { kind: 'unavailable' };
    }
    if (isTransientError(redemption.error ?? delivery.failureReason)) {
      return { kind: 'undelivered' };
    }
    if (!isOnline) {
      return { kind: 'offline' };
    }
    if (redemption.error) {
      return { kind: 'refused', message: getErrorMessage(redemption.error) };
    }
    if (storeRequest.isError) {
      return { kind: 'failed' };
    }
    const result = storeRequest.data;
    return result && !('receipt' in result) ? { kind: result.status } : undefined;
  }

  return {
    notice: getNotice(),
    isEnabled: isOnline && !storeRequest.isPending,
    pendingRequest: storeRequest.isPending ? storeRequest.variables : undefined,
    purchasePlan: (plan: Plan) => storeRequest.mutate(plan),
    restorePurchase: () => storeRequest.mutate('restore'),
    resendReceipt: () => storeRequest.mutate('entitlement'),
  };
}
