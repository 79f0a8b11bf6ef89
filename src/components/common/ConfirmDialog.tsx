import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { radii, spacing } from '@/theme/themes';

import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While true, the dialog shows progress and cannot be dismissed. */
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Go back',
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  if (!visible) return null;
  return (
    <Overlay label={title} position="center" onClose={() => !loading && onCancel()}>
      <Frame>
        <ScrollView contentContainerStyle={{ gap: spacing.sm, paddingBottom: spacing.md }}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="foregroundMuted">{message}</Text>}
          {children}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={loading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" disabled={loading} onPress={onCancel} />
      </Frame>
    </Overlay>
  );
}

const Frame = styled(Card)({
  flexShrink: 1,
  margin: spacing.xl,
  padding: 20,
  borderRadius: radii.hero,
});
