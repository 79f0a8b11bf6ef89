import { useState } from 'react';

import {
  parseThreshold,
  type ScanCondition,
  type ScanDefinition,
  trimDecimal,
} from '@/domain/scans';
import { DEFAULT_UNIVERSE, type Universe } from '@/domain/universe';
import { useResumableState } from '@/hooks/useResumableState';
import { pushToast } from '@/stores/toasts';

/** A condition whose `value` is the text as typed. */
export interface ConditionDraft extends ScanCondition {
  key: number;
  error?: string;
}

interface ScanForm extends ScanDefinition {
  conditions: ConditionDraft[];
}

const NEW_CONDITION: ScanCondition = { field: 'changePct', op: 'gt', value: '' };
const NAME_ERROR = 'Give the scan a name.';
const VALUE_ERROR = 'Enter a number, like 2.5';

function serializeForm({ name, universe, conditions }: ScanDefinition): string {
  const rows = conditions.map(({ field, op, value }) => [field, op, value]);
  return JSON.stringify([name, universe.exchange, universe.segment, universe.contractType, rows]);
}

function createForm(scan: ScanDefinition | undefined): ScanForm {
  return {
    name: scan?.name ?? '',
    universe: scan?.universe ?? DEFAULT_UNIVERSE,
    conditions: (scan?.conditions ?? [NEW_CONDITION]).map((condition, key) => ({
      ...condition,
      key,
      value: trimDecimal(condition.value),
    })),
  };
}

export function useScanForm(scan: ScanDefinition | undefined) {
  const [form, setForm] = useResumableState(() => createForm(scan));
  const [nameError, setNameError] = useState<string>();
  const { name, universe, conditions } = form;
  const changeForm = (change: Partial<ScanForm>) =>
    setForm((current) => ({ ...current, ...change }));
  const setConditions = (rows: ConditionDraft[]) => changeForm({ conditions: rows });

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
    isDirty: serializeForm(form) !== serializeForm(createForm(scan)),
    setNameError,
    setUniverse: (selection: Universe) => changeForm({ universe: selection }),
    validateDraft,
    changeName(text: string) {
      changeForm({ name: text });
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
