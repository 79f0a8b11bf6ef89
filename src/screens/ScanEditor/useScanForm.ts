import { useState } from 'react';

import {
  parseThreshold,
  type ScanCondition,
  type ScanDefinition,
  trimDecimal,
} from '@/domain/scans';
import { DEFAULT_UNIVERSE } from '@/domain/universe';
import { pushToast } from '@/stores/toasts';

/** A condition whose `value` is the text as typed. */
export interface ConditionDraft extends ScanCondition {
  key: number;
  error?: string;
}

const NEW_CONDITION: ScanCondition = { field: 'changePct', op: 'gt', value: '' };
const NAME_ERROR = 'Give the scan a name.';
const VALUE_ERROR = 'Enter a number, like 2.5';

function serializeForm({ name, universe, conditions }: ScanDefinition): string {
  const rows = conditions.map(({ field, op, value }) => [field, op, value]);
  return JSON.stringify([name, universe.exchange, universe.segment, universe.contractType, rows]);
}

export function useScanForm(scan: ScanDefinition | undefined) {
  const [name, setName] = useState(scan?.name ?? '');
  const [nameError, setNameError] = useState<string>();
  const [universe, setUniverse] = useState(scan?.universe ?? DEFAULT_UNIVERSE);
  const [conditions, setConditions] = useState<ConditionDraft[]>(() =>
    (scan?.conditions ?? [NEW_CONDITION]).map((condition, key) => ({
      ...condition,
      key,
      value: trimDecimal(condition.value),
    })),
  );
  const serializedForm = serializeForm({ name, universe, conditions });
  const [initialForm] = useState(serializedForm);

  /** Returns the scan, or shows what is wrong beside each field and returns null. */
  function validateDraft({ requiresName }: { requiresName: boolean }): ScanDefinition | null {
    const validConditions = conditions.flatMap(({ field, op, value: text }) => {
      const value = parseThreshold(text);
      return value === null ? [] : [{ field, op, value }];
    });
    const isNameMissing = requiresName && name.trim() === '';
    if (!isNameMissing && validConditions.length === conditions.length) {
      return { name: name.trim(), universe, conditions: validConditions };
    }
    setNameError(isNameMissing ? NAME_ERROR : undefined);
    setConditions(
      conditions.map((condition) => ({
        ...condition,
        error: parseThreshold(condition.value) === null ? VALUE_ERROR : undefined,
      })),
    );
    // The marked field may be scrolled out of view.
    pushToast({ message: 'Fill in the fields marked in red.', tone: 'warning' });
    return null;
  }

  return {
    name,
    nameError,
    universe,
    conditions,
    isDirty: serializedForm !== initialForm,
    setNameError,
    setUniverse,
    validateDraft,
    changeName(text: string) {
      setName(text);
      setNameError(undefined);
    },
    addCondition() {
      const key = Math.max(...conditions.map((condition) => condition.key)) + 1;
      setConditions([...conditions, { ...NEW_CONDITION, key }]);
    },
    changeCondition(key: number, change: Partial<ScanCondition>) {
      setConditions(
        conditions.map((row) => (row.key === key ? { ...row, ...change, error: undefined } : row)),
      );
    },
    removeCondition(key: number) {
      setConditions(conditions.filter((condition) => condition.key !== key));
    },
  };
}
