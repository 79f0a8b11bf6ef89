import { z } from 'zod';

import type { Segment } from '@/domain/instrument';
import type { Product } from '@/domain/orders/terms';
import { SEGMENTS } from '@/domain/quote';

import { createClientStore } from './createClientStore';

// BO and CO need levels typed in, and AMO follows the clock, so none of them can be a default.
const productSchema = z.enum(['SIMPLE', 'CNC', 'MIS', 'NRML']);

const { useStore, updateData } = createClientStore({
  name: 'lastProducts',
  version: 1,
  schema: z.record(z.enum(SEGMENTS), productSchema),
  initialData: {},
});

export function useLastProduct(segment: Segment): Product | undefined {
  return useStore(({ data }) => data[segment]);
}

export function saveLastProduct(segment: Segment, product: Product): void {
  const { success, data } = productSchema.safeParse(product);
  if (success) void updateData((products) => ({ ...products, [segment]: data }));
}
