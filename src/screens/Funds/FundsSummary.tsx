import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { Card, Divider, HeroCard } from '@/components/common/Card';
import { Stat, ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Column, Row } from '@/components/common/Stack';
import { HeadlineAmount } from '@/components/portfolio/HeadlineAmount';
import { parseDecimal } from '@/domain/decimal';
import { formatRupees } from '@/domain/numberFormat';
import type { Funds } from '@/hooks/queries/funds';
import { spacing } from '@/theme/themes';

export function FundsSummary({ funds }: { funds: Funds }) {
  const navigation = useNavigation();
  const available = parseDecimal(funds.available);
  const usedMargin = parseDecimal(funds.usedMargin);
  const isShort = available < 0;

  return (
    <Column gap="md">
      <HeroCard>
        <HeadlineAmount
          label="Available to trade"
          value={formatRupees(available)}
          color={isShort ? 'loss' : 'foreground'}
        />
        {usedMargin > 0 && (
          <ProgressBar
            fraction={usedMargin / (usedMargin + Math.max(available, 0))}
            color={isShort ? 'loss' : 'highlight'}
          />
        )}
        <Row wrap gap="sm">
          <Stat label="Used margin" value={formatRupees(usedMargin)} />
          <Stat label="Added today" value={formatRupees(funds.payinToday)} align="right" />
        </Row>
        {isShort && (
          <Note icon="warning-amber" color="loss">
            {`You are short by ${formatRupees(-available)}. Add funds or reduce a position.`}
          </Note>
        )}
      </HeroCard>
      <Row gap="sm" align="stretch">
        <Button grow icon="add" label="Add funds" onPress={() => navigation.navigate('AddFunds')} />
        <Button
          grow
          variant="secondary"
          icon="north-east"
          label="Withdraw"
          onPress={() => navigation.navigate('Withdraw')}
        />
      </Row>
      <Breakdown funds={funds} />
    </Column>
  );
}

/** The lines that add up to the available amount. */
function Breakdown({ funds }: { funds: Funds }) {
  return (
    <Card>
      <ValueRow label="Cash" value={formatRupees(funds.cash)} />
      <ValueRow label="Collateral" value={formatRupees(funds.collateral)} />
      <DeductionRow label="Used margin" amount={funds.usedMargin} />
      {parseDecimal(funds.usedMargin) > 0 && (
        <Row gap="md" align="stretch" style={{ paddingLeft: spacing.xs }}>
          <Divider style={{ width: 2, height: 'auto' }} />
          <Column grow gap="xs">
            <DeductionRow label="Open orders" amount={funds.orderMargin} />
            <DeductionRow label="Positions" amount={funds.positionMargin} />
            <DeductionRow label="Premium of sold options" amount={funds.blockedPremium} />
          </Column>
        </Row>
      )}
      <DeductionRow label="Loss on open positions" amount={funds.unrealisedLoss} />
      <DeductionRow label="Being withdrawn" amount={funds.pendingWithdrawals} />
      <Divider />
      <ValueRow emphasis label="Available" value={formatRupees(funds.available)} />
      {funds.availableCash !== funds.available && (
        <ValueRow label="For CNC and option buys" value={formatRupees(funds.availableCash)} />
      )}
      <ValueRow label="Withdrawable today" value={formatRupees(funds.withdrawableAmount)} />
    </Card>
  );
}

function DeductionRow({ label, amount }: { label: string; amount: string }) {
  const deduction = parseDecimal(amount);
  return deduction === 0 ? null : <ValueRow label={label} value={formatRupees(-deduction)} />;
}
