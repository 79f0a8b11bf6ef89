import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="foregroundMuted"
      style={{ textTransform: 'uppercase', letterSpacing: 0.8 }}
    >
      {children}
    </Text>
  );
}
