import { HeroCard } from '@/components/common/Card';
import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { Column, Row } from '@/components/common/Stack';

/** Stands in for a hero card above a list. */
export function SummarySkeleton() {
  return (
    <Column gap="md">
      <HeroCard>
        <Skeleton width="35%" height={10} />
        <Skeleton width="65%" height={34} />
        <Row justify="space-between" style={{ height: 36 }}>
          <Skeleton width="24%" />
          <Skeleton width="24%" />
          <Skeleton width="24%" />
        </Row>
      </HeroCard>
      <SkeletonRows rowCount={4} />
    </Column>
  );
}
