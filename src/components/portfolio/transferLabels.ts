import type { FundTransfer } from '@/hooks/queries/funds';

export const TRANSFER_STATUSES = {
  initiated: { label: 'STARTED', color: 'warning', icon: 'hourglass-empty' },
  processing: { label: 'PROCESSING', color: 'warning', icon: 'hourglass-empty' },
  success: { label: 'DONE', color: 'gain', icon: 'check-circle' },
  failed: { label: 'FAILED', color: 'loss', icon: 'error-outline' },
} as const;

export function describeTransferOutcome({ direction, status, failureReason }: FundTransfer) {
  const isPayIn = direction === 'in';
  if (status === 'success') {
    return isPayIn
      ? { title: 'Funds added', message: 'The money is ready to trade.' }
      : { title: 'Withdrawal paid', message: 'We have sent the money to your bank account.' };
  }
  if (status === 'failed') {
    const nextStep = isPayIn
      ? 'If money left your account, we add it as soon as the bank confirms.'
      : 'The amount is back in your available funds.';
    return {
      title: isPayIn ? 'Payment failed' : 'Withdrawal failed',
      message: `${failureReason?.replace(/\.?$/, '. ') ?? ''}${nextStep}`,
    };
  }
  return isPayIn
    ? {
        title: 'Waiting for your bank',
        message: 'We add the money as soon as the bank confirms it. Do not pay again.',
      }
    : {
        title: 'Withdrawal requested',
        message: 'The amount is set aside, and goes to your registered bank account.',
      };
}
