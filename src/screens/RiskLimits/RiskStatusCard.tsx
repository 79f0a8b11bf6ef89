import { HeroCard } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { HeadlineAmount } from '@/components/portfolio/HeadlineAmount';
import { parseDecimal } from '@/domain/decimal';
import { formatRupees, formatSignedRupees } from '@/domain/numberFormat';
import type { Schema } from '@/services/api/types';

const WARNING_FRACTION = 0.8;

export function RiskStatusCard({ status }: { status: Schema<'RiskStatus'> }) {
  const { dayPnl, dailyLossLimit, isKillSwitchOn } = status;
  const limit = dailyLossLimit === null ? undefined : parseDecimal(dailyLossLimit);
  const loss = Math.max(-parseDecimal(dayPnl), 0);
  const usedFraction = limit ? Math.min(loss / limit, 1) : 0;
  const isBlocked = isKillSwitchOn || usedFraction === 1;

  return (
    <HeroCard>
      <Row>
        <Pill
          dot
          label={isBlocked ? 'EXITS ONLY' : 'TRADING OPEN'}
          color={isBlocked ? 'loss' : 'gain'}
        />
      </Row>
      <HeadlineAmount
        label="Today’s P&L after charges"
        value={formatSignedRupees(dayPnl)}
        color={getPnlColor(dayPnl)}
      />
      {limit && (
        <ProgressBar
          fraction={usedFraction}
          color={usedFraction < WARNING_FRACTION ? 'warning' : 'loss'}
        />
      )}
      <Text variant="caption" color="foregroundMuted">
        {limit
          ? `${formatRupees(Math.min(loss, limit))} of your ${formatRupees(limit)} limit used`
          : 'You have no daily loss limit.'}
      </Text>
    </HeroCard>
  );
}
