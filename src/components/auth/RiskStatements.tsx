import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Pill';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme/themes';

/** The broker's F&O risk disclosure, one bullet for each line of `text`. */
export function RiskStatements({ text }: { text: string }) {
  const statements = text.split('\n').filter((line) => line.trim() !== '');
  return (
    <Card style={{ gap: spacing.lg }}>
      {statements.map((statement, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Dot $color="warning" style={{ marginTop: spacing.sm }} />
          <Text variant="body">{statement}</Text>
        </Row>
      ))}
    </Card>
  );
}
