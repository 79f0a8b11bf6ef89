import { Card, HeroCard } from '@/components/common/Card';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { SEGMENT_LABELS } from '@/domain/instrument';
import { formatRupees } from '@/domain/numberFormat';
import { useClient } from '@/hooks/queries/client';
import type { Schema } from '@/services/api/types';
import { spacing } from '@/theme/themes';

const SEGMENT_ORDER = Object.keys(SEGMENT_LABELS);

function describeFee({ kind, amount, cap }: Schema<'FeeRule'>): string {
  if (kind === 'zero') return 'Free';
  if (kind === 'flat') return formatRupees(amount);
  const percentage = `${Number(amount)}%`;
  return cap === null ? percentage : `${percentage}, up to ${formatRupees(cap)}`;
}

function compareRules(first: Schema<'FeeRule'>, second: Schema<'FeeRule'>): number {
  const segmentOffset =
    SEGMENT_ORDER.indexOf(first.segment) - SEGMENT_ORDER.indexOf(second.segment);
  return segmentOffset || second.exchange.localeCompare(first.exchange);
}

export function PlanScreen() {
  const clientQuery = useClient();
  return (
    <Screen title="Plan and fees" onRefresh={clientQuery.refetch}>
      <QueryState query={clientQuery}>
        {({ plan }) => (
          <>
            <HeroCard style={{ gap: 0 }}>
              <Text variant="caption" color="foregroundMuted">
                Your plan
              </Text>
              <Text variant="display" color="highlight">
                {plan.name}
              </Text>
              <Text color="foregroundMuted">Contact us to move to another plan.</Text>
            </HeroCard>

            <SectionLabel>Brokerage per executed order</SectionLabel>
            <Card style={{ gap: spacing.md }}>
              {[...plan.feeRules].sort(compareRules).map((rule) => (
                <ValueRow
                  key={rule.exchange + rule.segment}
                  label={`${SEGMENT_LABELS[rule.segment]} · ${rule.exchange}`}
                  value={describeFee(rule)}
                />
              ))}
            </Card>

            <SectionLabel>Selling from holdings</SectionLabel>
            <Card>
              <ValueRow
                label="Depository charge"
                value={`${formatRupees(plan.depositoryCharge)} + GST`}
              />
            </Card>
            <Note icon="info-outline">
              STT, exchange and SEBI fees, stamp duty and GST are extra. You see each of them before
              you confirm an order.
            </Note>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
