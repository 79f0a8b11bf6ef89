/** The form of a GTT order or a price alert, and its checks. */
import { type Scaled, toDecimalString } from './decimal';
import { parsePrice, parseQty, toPriceText } from './orders/draft';
import { checkBeyond, checkQty, checkTicks } from './orders/fieldChecks';
import type { Contract, Side } from './orders/terms';

type InstructionKind = 'alert' | 'single' | 'oco';

export interface InstructionTerms {
  kind: InstructionKind;
  lowerTrigger?: string | null;
  upperTrigger?: string | null;
  side?: Side | null;
  qty?: number | null;
  price?: string | null;
}

type InstructionPriceField = 'trigger' | 'lowerTrigger' | 'upperTrigger' | 'price';

/** The form as typed. An OCO uses the lower and upper trigger; the other kinds use `trigger`. */
export interface InstructionDraft extends Record<InstructionPriceField | 'qty', string> {
  kind: InstructionKind;
  side: Side;
  isLimit: boolean;
}

export type InstructionErrors = Partial<Record<InstructionPriceField | 'qty', string>>;

export function createInstructionDraft(
  terms: InstructionTerms,
  contract: Contract,
): InstructionDraft {
  const isOco = terms.kind === 'oco';
  return {
    kind: terms.kind,
    side: terms.side ?? 'BUY',
    qty: String(terms.qty ?? contract.lotSize),
    trigger: isOco ? '' : toPriceText(terms.lowerTrigger ?? terms.upperTrigger, contract),
    lowerTrigger: isOco ? toPriceText(terms.lowerTrigger, contract) : '',
    upperTrigger: isOco ? toPriceText(terms.upperTrigger, contract) : '',
    isLimit: Boolean(terms.price),
    price: toPriceText(terms.price, contract),
  };
}

/** Returns the price fields that the draft's kind uses, each with its label. */
export function listInstructionFields({
  kind,
  side,
  isLimit,
}: Pick<InstructionDraft, 'kind' | 'side' | 'isLimit'>): [InstructionPriceField, string][] {
  if (kind === 'oco') {
    const isSell = side === 'SELL';
    return [
      [isSell ? 'lowerTrigger' : 'upperTrigger', 'Stop-loss'],
      [isSell ? 'upperTrigger' : 'lowerTrigger', 'Target'],
    ];
  }
  const trigger: [InstructionPriceField, string] = ['trigger', 'Trigger'];
  return kind === 'single' && isLimit ? [trigger, ['price', 'Price']] : [trigger];
}

/** An OCO needs only one of its levels, so it leaves out an empty one if the other is typed. */
function listSubmittedFields(draft: InstructionDraft): [InstructionPriceField, string][] {
  const fields = listInstructionFields(draft);
  const typedFields = fields.filter(([field]) => draft[field].trim() !== '');
  return draft.kind === 'oco' && typedFields.length > 0 ? typedFields : fields;
}

function checkAgainstLastPrice(
  field: InstructionPriceField,
  label: string,
  value: Scaled,
  ltp: Scaled,
): string | undefined {
  if (field === 'price') return undefined;
  if (field === 'trigger') return value === ltp ? 'That is the last price already' : undefined;
  return checkBeyond(value, ltp, field === 'upperTrigger' ? 1 : -1, label, 'the last price');
}

export function findInstructionErrors(
  draft: InstructionDraft,
  contract: Contract,
  ltp: Scaled,
): InstructionErrors {
  const errors: InstructionErrors = {};
  if (draft.kind !== 'alert') errors.qty = checkQty(parseQty(draft.qty), contract);
  for (const [field, label] of listSubmittedFields(draft)) {
    const value = parsePrice(draft[field]);
    errors[field] =
      checkTicks(value, contract, label) ?? checkAgainstLastPrice(field, label, value ?? 0, ltp);
  }
  return errors;
}

/** Returns a valid draft in the API's form. A lone trigger's direction follows from `ltp`. */
export function serializeInstruction(draft: InstructionDraft, ltp: Scaled): InstructionTerms {
  const terms: InstructionTerms = { kind: draft.kind };
  if (draft.kind !== 'alert') Object.assign(terms, { side: draft.side, qty: parseQty(draft.qty) });
  for (const [field] of listSubmittedFields(draft)) {
    const value = parsePrice(draft[field]) ?? 0;
    const direction = value > ltp ? 'upperTrigger' : 'lowerTrigger';
    terms[field === 'trigger' ? direction : field] = toDecimalString(value);
  }
  return terms;
}
