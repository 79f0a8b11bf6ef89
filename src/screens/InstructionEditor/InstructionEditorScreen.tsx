import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import { Note } from '@/components/common/Note';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { InactiveSegmentNote } from '@/components/market/InactiveSegmentNote';
import { QuoteLine } from '@/components/market/QuoteLine';
import { ConfirmBar } from '@/components/orders/ConfirmBar';
import { getInstrumentTitle } from '@/domain/instrument';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import {
  createInstructionDraft,
  findInstructionErrors,
  type InstructionDraft,
  type InstructionTerms,
  serializeInstruction,
} from '@/domain/standingInstructions';
import { useIsSegmentEnabled } from '@/hooks/queries/client';
import { useSaveInstruction } from '@/hooks/queries/standingInstructions';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { useQuote } from '@/hooks/useQuote';
import { useResumableState } from '@/hooks/useResumableState';
import { useUndoableDiscard } from '@/hooks/useUndoableDiscard';
import { getErrorMessage } from '@/services/api/errors';
import { createRandomId } from '@/services/device/randomId';
import { pushToast } from '@/stores/toasts';

import { InstructionFields } from './InstructionFields';

export type InstructionEditorParams = {
  instrument: InstrumentSummary;
  terms: InstructionTerms;
  /** The instruction to modify; without it, the screen creates one. */
  id?: string;
};

const KIND_OPTIONS = [
  { value: 'alert', label: 'Alert' },
  { value: 'single', label: 'GTT' },
  { value: 'oco', label: 'GTT OCO' },
] as const;
export function InstructionEditorScreen({ route }: StaticScreenProps<InstructionEditorParams>) {
  const { instrument, terms, id } = route.params;
  const navigation = useNavigation();
  const guard = useOrderActionGuard();
  const ltp = useQuote(instrument.token)?.ltp;
  const isSegmentEnabled = useIsSegmentEnabled(instrument.segment);
  const initialDraft = createInstructionDraft(terms, instrument);
  const [draft, setDraft] = useResumableState(() => ({
    ...initialDraft,
    // One ID for the life of the form, so that saving again after a lost reply adds no second one.
    clientInstructionId: createRandomId(),
  }));
  const mutation = useSaveInstruction(instrument.token, draft.clientInstructionId, id);

  const errors = ltp === undefined ? {} : findInstructionErrors(draft, instrument, ltp);
  // An OCO only exits, which the server allows in an inactive segment.
  const isEntryBlocked = draft.kind === 'single' && !isSegmentEnabled;
  const blockerMessage =
    ltp === undefined ? 'Waiting for a price' : Object.values(errors).find(Boolean);
  const noun = draft.kind === 'alert' ? 'alert' : 'GTT';

  const isEdited = !shallow(draft, { ...draft, ...initialDraft });
  useUndoableDiscard(isEdited && mutation.isIdle, `Your ${noun} is not saved`);

  function changeDraft(changes: Partial<InstructionDraft>) {
    mutation.reset();
    setDraft({ ...draft, ...changes });
  }

  function saveInstruction() {
    if (ltp === undefined) return;
    mutation.mutate(serializeInstruction(draft, ltp), {
      onSuccess: ({ outcome }) => {
        pushToast({ message: outcome ?? `Your ${noun} is set`, tone: 'success' });
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      kind="modal"
      title={getInstrumentTitle(instrument)}
      subtitle={<QuoteLine instrument={instrument} />}
      footer={
        !isEntryBlocked && (
          <>
            {mutation.error && (
              <Note icon="error-outline" color="loss">
                {getErrorMessage(mutation.error)}
              </Note>
            )}
            <ConfirmBar
              isReady
              label={`${id ? 'Save' : 'Set'} ${noun}`}
              variant={draft.kind !== 'alert' && draft.side === 'SELL' ? 'danger' : 'primary'}
              blocker={blockerMessage ? { message: blockerMessage } : undefined}
              isSubmitting={mutation.isPending}
              onConfirm={() => guard(saveInstruction)}
            />
          </>
        )
      }
    >
      {instrument.instType !== 'INDEX' && (
        <SegmentedControl
          label="Kind"
          options={KIND_OPTIONS}
          value={draft.kind}
          // Most OCOs protect a long position.
          onChange={(kind) => changeDraft(kind === 'oco' ? { kind, side: 'SELL' } : { kind })}
        />
      )}
      {isEntryBlocked ? (
        <InactiveSegmentNote segment={instrument.segment} />
      ) : (
        <InstructionFields
          instrument={instrument}
          draft={draft}
          errors={errors}
          ltp={ltp}
          onChange={changeDraft}
        />
      )}
    </Screen>
  );
}
