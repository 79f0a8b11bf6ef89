import { useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Touchable } from '@/components/common/Touchable';
import { formatShortTime, MINUTE_MS, toEpochMs } from '@/domain/time';
import { useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';
import { restartSignIn } from '@/stores/signIn';
import { spacing } from '@/theme/themes';

const WARNING_MS = 15 * MINUTE_MS;

/** Warns before the session expires, by the server's clock, and offers to sign in again early. */
export function SessionExpiryBanner() {
  const expiresAt = useSessionStore((state) => state.session?.expiresAt);
  const isExpiring = useConnectionStore(
    ({ lastConfirmedAt }) =>
      expiresAt && lastConfirmedAt && toEpochMs(expiresAt) - lastConfirmedAt <= WARNING_MS,
  );
  const [isAsking, setIsAsking] = useState(false);
  if (!expiresAt || !isExpiring) return null;
  const message = `Your session ends at ${formatShortTime(expiresAt)}. Tap to renew it.`;

  return (
    <>
      <Touchable aria-label={message} hitSlop={spacing.sm} onPress={() => setIsAsking(true)}>
        <Banner tone="warning" icon="timer" message={message} />
      </Touchable>
      <ConfirmDialog
        visible={isAsking}
        title="Sign in again now?"
        message="We will send you a new code. Your orders keep working, and you come back to this screen."
        confirmLabel="Sign in again"
        cancelLabel="Later"
        onConfirm={() =>
          restartSignIn('Get a new code to renew your session.', { isCodeRequested: true })
        }
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
