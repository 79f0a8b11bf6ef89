import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/query/queryClient';
import { pushToast } from '@/stores/toasts';

import { PREVIEW_QUERY_OPTIONS } from './orderPreview';

export type Basket = Schema<'Basket'>;
export type BasketLeg = Schema<'BasketLeg'>;
export type BasketLegRequest = Schema<'BasketLegRequest'>;

export const MAX_LEG_COUNT = 20;
export const MAX_BASKET_NAME_LENGTH = 40;

const BASKETS_KEY = ['baskets'];

export function useBaskets() {
  return useQuery({
    queryKey: BASKETS_KEY,
    queryFn: async ({ signal }) => (await api.get('/baskets', { signal })).items,
  });
}

function storeBasket(basket: Basket): void {
  queryClient.setQueryData<Basket[]>(
    BASKETS_KEY,
    (baskets) =>
      baskets &&
      (baskets.some(({ id }) => id === basket.id)
        ? baskets.map((other) => (other.id === basket.id ? basket : other))
        : [basket, ...baskets]),
  );
}

/** A write whose reply was lost may have been saved, so the list is fetched again. */
function refetchBaskets(): void {
  void queryClient.invalidateQueries({ queryKey: BASKETS_KEY });
}

function reportFailure(error: Error): void {
  pushToast({ message: getErrorMessage(error), tone: 'error' });
  refetchBaskets();
}

/** Creates a basket, or renames the one with `id`. The form shows the error. */
export function useSaveBasketName(id?: string) {
  return useMutation({
    mutationFn: (name: string) =>
      id
        ? api.patch('/baskets/{id}', { path: { id: Number(id) }, body: { name } })
        : api.post('/baskets', { body: { name } }),
    onSuccess: storeBasket,
    onError: refetchBaskets,
  });
}

export function useDeleteBasket(id: string) {
  return useMutation({
    mutationFn: () => api.delete('/baskets/{id}', { path: { id: Number(id) } }),
    onSuccess: () =>
      queryClient.setQueryData<Basket[]>(BASKETS_KEY, (baskets) =>
        baskets?.filter((basket) => basket.id !== id),
      ),
    onError: reportFailure,
  });
}

interface LegChange {
  basketId: string;
  /** Replaces this leg; without it, adds one. */
  legId?: string;
  body: BasketLegRequest;
}

export function useSaveBasketLeg() {
  return useMutation({
    mutationFn: ({ basketId, legId, body }: LegChange) => {
      const id = Number(basketId);
      return legId
        ? api.put('/baskets/{id}/legs/{leg_id}', { path: { id, leg_id: Number(legId) }, body })
        : api.post('/baskets/{id}/legs', { path: { id }, body });
    },
    onSuccess: storeBasket,
    onError: reportFailure,
  });
}

export function useRemoveBasketLeg(basketId: string) {
  return useMutation({
    mutationFn: (legId: string) =>
      api.delete('/baskets/{id}/legs/{leg_id}', {
        path: { id: Number(basketId), leg_id: Number(legId) },
      }),
    onSuccess: storeBasket,
    onError: reportFailure,
  });
}

export function toLegRequest({ id, instrument, ...request }: BasketLeg): BasketLegRequest {
  return request;
}

export function useBasketPreview(legs: BasketLegRequest[]) {
  return useQuery({
    ...PREVIEW_QUERY_OPTIONS,
    // The server does the work of placing every leg, so this is not polled.
    refetchInterval: false,
    queryKey: ['preview', 'basket', legs],
    queryFn: ({ signal }) => api.post('/baskets/preview', { body: { legs }, signal }),
  });
}

export async function placeBasket(body: Schema<'BasketPlacement'>) {
  return (await api.post('/baskets/place', { body })).items;
}
