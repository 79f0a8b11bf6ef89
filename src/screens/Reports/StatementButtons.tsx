import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import type { DateRange } from '@/domain/time';
import { useShareStatement } from '@/hooks/queries/reports';

interface StatementButtonProps {
  name: 'trades' | 'ledger';
  label: string;
  range: DateRange;
}

function StatementButton({ name, label, range }: StatementButtonProps) {
  const sharing = useShareStatement(name);
  return (
    <Button
      grow
      variant="secondary"
      size="small"
      icon="share"
      label={label}
      aria-label={`Share the ${label.toLowerCase()} as CSV`}
      loading={sharing.isPending}
      onPress={() => sharing.mutate(range)}
    />
  );
}

export function StatementButtons({ range }: { range: DateRange }) {
  return (
    <Row gap="sm" align="stretch">
      <StatementButton name="trades" label="Trade book" range={range} />
      <StatementButton name="ledger" label="Ledger" range={range} />
    </Row>
  );
}
