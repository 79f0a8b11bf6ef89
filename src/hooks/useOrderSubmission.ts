import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import {
  type OrderRequest,
  type SubmissionOutcome,
  submitOrderRequest,
} from '@/stores/orderSubmission';
import { pushToast } from '@/stores/toasts';

import { useOrderActionGuard } from './useOrderActionGuard';

export function playConfirmHaptic(): void {
  // On Android, `impactAsync` would need the VIBRATE permission, and `Confirm` Android 11.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
  else void impactAsync(ImpactFeedbackStyle.Medium);
}

/** Sends a request that creates orders, and tells the client its outcome. */
export function useOrderSubmission() {
  const guard = useOrderActionGuard();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State would change only on the next render, which a double tap can precede.
  const isLocked = useRef(false);

  async function sendRequest(request: OrderRequest): Promise<SubmissionOutcome> {
    isLocked.current = true;
    setIsSubmitting(true);
    playConfirmHaptic();
    try {
      const outcome = await submitOrderRequest(request);
      if (outcome.kind === 'refused') pushToast({ message: outcome.error.message, tone: 'error' });
      if (outcome.kind === 'unconfirmed') {
        pushToast({ message: 'Checking your order. Do not place it again.', tone: 'warning' });
      }
      return outcome;
    } finally {
      isLocked.current = false;
      setIsSubmitting(false);
    }
  }

  /** Resolves to `blocked` when nothing was sent: offline, or an earlier request is in flight. */
  async function submit(request: OrderRequest): Promise<SubmissionOutcome | { kind: 'blocked' }> {
    let sending: Promise<SubmissionOutcome> | undefined;
    if (!isLocked.current) guard(() => (sending = sendRequest(request)));
    return sending ?? { kind: 'blocked' };
  }

  return { submit, isSubmitting };
}
