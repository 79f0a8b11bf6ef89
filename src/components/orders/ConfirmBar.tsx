import { Button, type ButtonVariant } from '@/components/common/Button';
import { CompactTextView } from '@/components/common/CompactTextView';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLiveRegionAnnouncement } from '@/hooks/useLiveRegionAnnouncement';

import type { Blocker } from './blockers';

interface ConfirmBarProps {
  label: string;
  variant?: ButtonVariant;
  blocker?: Blocker;
  /** False until the preview matches the inputs. */
  isReady: boolean;
  /** Disables the button when there is nothing to confirm, which needs no explanation. */
  disabled?: boolean;
  isSubmitting: boolean;
  onConfirm: () => void;
}

export function ConfirmBar(props: ConfirmBarProps) {
  const { label, variant, blocker, isReady, disabled, isSubmitting, onConfirm } = props;
  // A field announces its own error, and those blockers have no action.
  useLiveRegionAnnouncement(blocker?.action && blocker.message);
  const isLargeText = useIsLargeText();
  const isWaiting = !blocker && !isReady && !isSubmitting;
  return (
    <>
      {blocker && (
        <CompactTextView>
          <Row gap="sm" testID="confirm-blocker">
            {!isLargeText && <Icon name="error-outline" size={18} color="warning" />}

            <Text
              aria-live="polite"
              variant="caption"

              style={{ flex: 1 }}
            >
              {blocker.message}
            </Text>
            {blocker.action && <Button size="small" variant="secondary" {...blocker.action} />}
          </Row>
        </CompactTextView>
      )}
      <Button
        label={isWaiting ? 'Checking margin and charges…' : label}
        variant={variant}
        disabled={disabled || Boolean(blocker) || !isReady}
        loading={isSubmitting}
        onPress={onConfirm}
      />
    </>
  );
}
