import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SwitchRow } from '@/components/common/ListRow';
import { Note } from '@/components/common/Note';
import { QueryState } from '@/components/common/QueryState';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Screen } from '@/components/layout/Screen';
import { AlertCard } from '@/components/orders/AlertCard';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import { toFloat } from '@/domain/decimal';
import { formatRupees } from '@/domain/numberFormat';
import { formatShortDate } from '@/domain/time';
import { useRiskLimits, useSaveRiskLimits } from '@/hooks/queries/riskLimits';
import { getErrorMessage } from '@/services/api/errors';
import type { Schema } from '@/services/api/types';
import { pushToast } from '@/stores/toasts';

import { RiskStatusCard } from './RiskStatusCard';

type RiskLimits = Schema<'RiskLimits'>;

const WHOLE_RUPEES_PATTERN = /^([1-9]\d{0,9})?$/;

function describeLimits({ dailyLossLimit, isKillSwitchOn }: RiskLimits): string {
  const limit = dailyLossLimit
    ? `Daily loss limit of ${formatRupees(dailyLossLimit, 0)}`
    : 'No daily loss limit';
  return `${limit}. Kill switch ${isKillSwitchOn ? 'on' : 'off'}.`;
}

function RiskLimitsForm({ status }: { status: Schema<'RiskStatus'> }) {
  // The controls show what the client asked for, which may be waiting for the next trading day.
  const { dailyLossLimit, isKillSwitchOn } = status.scheduled ?? status;
  const savedLimitText = dailyLossLimit ? String(toFloat(dailyLossLimit)) : '';
  const [typedLimitText, setTypedLimitText] = useState<string>();
  const [change, setChange] = useState<RiskLimits>();
  const save = useSaveRiskLimits();
  const limitText = typedLimitText ?? savedLimitText;
  const hasLimitError = !WHOLE_RUPEES_PATTERN.test(typedLimitText ?? '');

  function saveChange(limits: RiskLimits) {
    save.mutate(limits, {
      onSuccess: () => pushToast({ message: 'Risk limits saved', tone: 'success' }),
      onError: (error) => pushToast({ message: getErrorMessage(error), tone: 'error' }),
      onSettled: () => setChange(undefined),
    });
  }

  return (
    <>
      <RiskStatusCard status={status} />
      {status.scheduled && (
        <AlertCard
          icon="schedule"
          color="highlight"
          title={`Changes on ${formatShortDate(status.scheduled.effectiveOn)}`}
          message={`${describeLimits(status.scheduled)} Until then, the stricter limits stay.`}
        />
      )}
      <SectionLabel>Daily loss limit</SectionLabel>
      <Card style={{ gap: 12 }}>
        <TextField
          label="Block new positions after a loss of"
          placeholder="No limit"
          inputMode="numeric"
          leading={<Text color="foregroundMuted">₹</Text>}
          value={limitText}
          error={hasLimitError ? 'Enter whole rupees, or leave it empty for no limit' : undefined}
          onChangeText={setTypedLimitText}
        />
        <Button
          size="small"
          label={limitText === '' && savedLimitText ? 'Remove limit' : 'Save limit'}
          disabled={hasLimitError || limitText === savedLimitText}
          onPress={() => setChange({ dailyLossLimit: limitText || null, isKillSwitchOn })}
        />
      </Card>
      <SectionLabel>Kill switch</SectionLabel>
      <RowGroup>
        <SwitchRow
          icon="block"
          title="Block all new positions"
          subtitle="Take a break from trading"
          value={isKillSwitchOn}
          onChange={(isOn) => setChange({ dailyLossLimit, isKillSwitchOn: isOn })}
        />
      </RowGroup>
      <Note>Neither limit blocks an exit, closes a position or cancels an open order.</Note>
      {change && (
        <ConfirmDialog
          visible
          title="Change your risk limits?"
          message={`${describeLimits(change)} A stricter limit starts now. You can loosen it only from the next trading day.`}
          confirmLabel="Confirm"
          loading={save.isPending}
          onConfirm={() => saveChange(change)}
          onCancel={() => setChange(undefined)}
        />
      )}
    </>
  );
}

export function RiskLimitsScreen() {
  const query = useRiskLimits();
  return (
    <Screen title="Risk limits" onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<CardSkeletons />}>
        {(status) => <RiskLimitsForm status={status} />}
      </QueryState>
    </Screen>
  );
}
