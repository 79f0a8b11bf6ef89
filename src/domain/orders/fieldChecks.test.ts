import caseFile from '../../../server/tests/cases/order_fields.json';
import { parseDecimal } from '../decimal';
import { findFieldErrors } from './fieldChecks';
import type { Contract, OrderTerms } from './terms';

const PRICE_FIELDS = ['price', 'trigger', 'target', 'stopLoss'];
const contracts = caseFile.instruments as Record<string, Contract>;

function parseTerms(order: object) {
  const entries = Object.entries(order).map(([field, value]) => [
    field,
    PRICE_FIELDS.includes(field) ? parseDecimal(value) : value,
  ]);
  return Object.fromEntries(entries) as OrderTerms;
}

it.each(caseFile.cases)('agrees with the server: $name', ({ instrument, ltp, order, errors }) => {
  const lastPrice = ltp === null ? undefined : parseDecimal(ltp);

  expect(findFieldErrors(parseTerms(order), contracts[instrument]!, lastPrice)).toEqual(errors);
});
