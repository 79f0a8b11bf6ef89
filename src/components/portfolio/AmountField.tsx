import { Text } from '@/components/common/Text';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { fontFamilies, textVariants } from '@/theme/typography';

/** The large rupee field of a transfer. */
export function AmountField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Amount"
      inputMode="decimal"
      placeholder="0"
      maxLength={14}
      maxFontSizeMultiplier={1.3}
      leading={
        <Text aria-hidden variant="title" color="foregroundMuted" style={{ flexShrink: 0 }}>
          ₹
        </Text>
      }
      style={{
        minHeight: 64,
        fontFamily: fontFamilies.semibold,
        fontSize: textVariants.title.fontSize,
        fontVariant: ['tabular-nums'],
      }}
      {...props}
    />
  );
}
