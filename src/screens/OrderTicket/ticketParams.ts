import type { OrderDraft } from '@/domain/orders/draft';
import type { OrderType, Product, Side } from '@/domain/orders/terms';

export type OrderTicketParams = {
  token: string;
  side: Side;
  product?: Product;
  orderType?: OrderType;
  qty?: number;
  price?: string;
  modifyOrderId?: string;
  /** Saves the order to this basket instead of placing it; as a new leg without `legId`. */
  basketId?: string;
  legId?: string;
  /** Overrides the values above. The ticket keeps it current, so it survives a new sign-in. */
  draft?: OrderDraft;
  /** The ticket's own ID, or that of an attempt that was not placed, which its retry reuses. */
  clientOrderId?: string;
  /** The order was sent, so a resumed ticket must not offer to send it again. */
  isSubmitted?: boolean;
};
