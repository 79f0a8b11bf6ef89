import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { getInstrumentTitle } from '@/domain/instrument';
import {
  type StandingInstruction,
  useCancelInstruction,
} from '@/hooks/queries/standingInstructions';
import { getErrorMessage } from '@/services/api/errors';
import { pushToast } from '@/stores/toasts';

interface CancelInstructionDialogProps {
  instruction: StandingInstruction;
  onClose: () => void;
}

export function CancelInstructionDialog({ instruction, onClose }: CancelInstructionDialogProps) {
  const mutation = useCancelInstruction();
  const noun = instruction.kind === 'alert' ? 'alert' : 'GTT';
  const cancelInstruction = () =>
    mutation.mutate(instruction.id, {
      onSuccess: () => pushToast({ message: `Your ${noun} is cancelled`, tone: 'success' }),
      onError: (error) => pushToast({ message: getErrorMessage(error), tone: 'error' }),
      onSettled: onClose,
    });

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Cancel this ${noun}?`}
      message={`We will stop watching ${getInstrumentTitle(instruction.instrument)} for it.`}
      confirmLabel={`Cancel ${noun}`}
      cancelLabel="Keep it"
      loading={mutation.isPending}
      onConfirm={cancelInstruction}
      onCancel={onClose}
    />
  );
}
