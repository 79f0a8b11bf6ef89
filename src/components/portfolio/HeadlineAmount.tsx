import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme/themes';

// The longest amount that fits a 320-point screen at the display size.
const MAX_DISPLAY_LENGTH = 12;

interface HeadlineAmountProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** The figure that leads a hero card. */
export function HeadlineAmount({ label, value, color }: HeadlineAmountProps) {
  const longVariant = useIsLargeText() ? 'heading' : 'title';
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="caption" color="foregroundMuted">
        {label}
      </Text>
      <Text
        fit
        numeric
        variant={value.length > MAX_DISPLAY_LENGTH ? longVariant : 'display'}
        color={color}
      >
        {value}
      </Text>
    </Column>
  );
}
