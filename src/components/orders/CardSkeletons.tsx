import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { Column, Row } from '@/components/common/Stack';

export function CardSkeletons({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={{ gap: 14 }}>
          <Row justify="space-between">
            <Skeleton width="55%" height={16} />
            <Skeleton width={52} height={16} />
          </Row>
          <Skeleton width="40%" height={10} />
          <Row justify="space-between">
            <Skeleton width={64} height={26} />
            <Skeleton width={64} height={26} />
            <Skeleton width={64} height={26} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
