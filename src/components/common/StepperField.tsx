import { spacing } from '@/theme/themes';
import { fontFamilies } from '@/theme/typography';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface StepperFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  /** The caller owns the arithmetic, since a step is a lot, a tick or a period. */
  onStep: (direction: 1 | -1) => void;
}

export function StepperField({ onStep, label, ...props }: StepperFieldProps) {
  const buttonProps = { color: 'brand', size: 22, disabled: props.editable === false } as const;
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      label={label}
      style={{
        textAlign: 'center',
        fontFamily: fontFamilies.semibold,
        fontVariant: ['tabular-nums'],
        marginHorizontal: -spacing.md,
      }}
      leading={
        <IconButton
          {...buttonProps}
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          onPress={() => onStep(-1)}
          style={{ marginLeft: -spacing.md }}
        />
      }
      trailing={
        <IconButton
          {...buttonProps}
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          onPress={() => onStep(1)}
          style={{ marginRight: -spacing.md }}
        />
      }
    />
  );
}
