import { parseDecimalInput, toDecimalString, toFloat } from './decimal';
import { formatCompactQuantity, formatDecimal, formatSignedDecimal } from './numberFormat';
import type { Universe } from './universe';

export const MAX_CONDITION_COUNT = 5;
export const MAX_SCAN_NAME_LENGTH = 40;

export const SCAN_OPERATORS = ['gt', 'lt', 'crossesAbove', 'crossesBelow'] as const;
export type ScanOperator = (typeof SCAN_OPERATORS)[number];

export interface ScanField {
  id: string;
  label: string;
  description: string;
  unit: 'price' | 'percent' | 'ratio' | 'quantity' | 'crore' | 'points';
  supportsCrossing: boolean;
}

export interface ScanCondition {
  field: string;
  op: ScanOperator;
  value: string;
}

/** A template, an unsaved scan, or a saved one, which has an `id`. */
export interface ScanDefinition {
  id?: string;
  name: string;
  universe: Universe;
  conditions: ScanCondition[];
}

export const OPERATOR_LABELS: Record<ScanOperator, string> = {
  gt: 'Above',
  lt: 'Below',
  crossesAbove: 'Crosses above',
  crossesBelow: 'Crosses below',
};

export const UNIT_LABELS: Record<ScanField['unit'], string> = {
  price: '₹',
  percent: '%',
  ratio: '×',
  quantity: '',
  crore: ' Cr',
  points: '',
};

export function isCrossing(op: ScanOperator): boolean {
  return op === 'crossesAbove' || op === 'crossesBelow';
}

export function findField(fields: ScanField[], id: string): ScanField {
  // A field that a newer server added is shown by its ID until the catalogue is fetched again.
  const unknownField = { id, label: id, description: '', supportsCrossing: true };
  return fields.find((field) => field.id === id) ?? { ...unknownField, unit: 'points' };
}

/** Turns "2.5000" into "2.5". */
export function trimDecimal(value: string): string {
  return value.includes('.') ? value.replace(/\.?0+$/, '') : value;
}

function addUnit(text: string, { unit }: ScanField): string {
  return unit === 'price' ? `${UNIT_LABELS.price}${text}` : `${text}${UNIT_LABELS[unit]}`;
}

/** "Change above 2%" */
export function formatCondition(condition: ScanCondition, fields: ScanField[]): string {
  const field = findField(fields, condition.field);
  const threshold = addUnit(trimDecimal(formatDecimal(condition.value, 4)), field);
  return `${field.label} ${OPERATOR_LABELS[condition.op].toLowerCase()} ${threshold}`;
}

/** "+2.35%", "3.10×", "48.2 L" */
export function formatFieldValue(value: string, field: ScanField): string {
  if (field.unit === 'quantity') return formatCompactQuantity(toFloat(value));
  const formatNumber = field.unit === 'percent' ? formatSignedDecimal : formatDecimal;
  return addUnit(formatNumber(value), field);
}

/** Converts a typed threshold, which may be negative. Returns null unless it is a number. */
export function parseThreshold(text: string): string | null {
  const trimmed = text.trim();
  const magnitude = parseDecimalInput(trimmed.replace(/^-/, ''));
  if (magnitude === null) return null;
  return toDecimalString(trimmed.startsWith('-') ? -magnitude : magnitude);
}
