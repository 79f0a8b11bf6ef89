import { memo } from 'react';

import { Card, Divider } from '@/components/common/Card';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { Pill } from '@/components/common/Pill';
import { Column } from '@/components/common/Stack';
import { getPricePlaces, parseDecimal } from '@/domain/decimal';
import { formatRupees, MISSING_VALUE } from '@/domain/numberFormat';
import { formatSize } from '@/domain/orders/descriptions';
import { useClient } from '@/hooks/queries/client';
import type { OrderPreview } from '@/hooks/queries/orderPreview';
import type { Schema } from '@/services/api/types';

interface PreviewCardProps {
  instrument: Schema<'Instrument'>;
  preview: OrderPreview | undefined;
  /** False while the figures are for older inputs. */
  isCurrent: boolean;
  isAmo?: boolean;
}

function listPreviewNotes(
  preview: OrderPreview,
  { instrument, isAmo }: PreviewCardProps,
): string[] {
  const pricePlaces = getPricePlaces(instrument.tickSize);
  const { protectionLimit, sliceCount, exitQty } = preview;
  // The server works the limit out again when it sends the order, which for an AMO is at the open.
  const limitText = isAmo
    ? 'we set a limit near the opening price'
    : `we set a limit of about ${formatRupees(protectionLimit ?? 0, pricePlaces)}`;
  return [
    protectionLimit && `Price protection: ${limitText}. An unfilled part stays open at that limit.`,
    sliceCount > 1 &&
      `Above the exchange’s freeze limit, so it goes as ${sliceCount} orders. The charges cover all of them.`,
    exitQty > 0 && `No margin is needed to exit ${formatSize(exitQty, instrument)}.`,
  ].filter((note) => typeof note === 'string');
}

export const PreviewCard = memo(function PreviewCard(props: PreviewCardProps) {
  const { instrument, preview, isCurrent } = props;
  const plan = useClient().data?.plan;
  const pricePlaces = getPricePlaces(instrument.tickSize);
  const color = isCurrent ? undefined : 'foregroundStale';
  const getRowProps = (amount?: string | null, places?: number) =>
    ({ color, value: amount ? formatRupees(amount, places) : MISSING_VALUE }) as const;
  const charges = preview?.charges;

  return (
    <Column gap="md">
      {preview &&
        listPreviewNotes(preview, props).map((note) => (
          <Note key={note} icon="info-outline" color="brand">
            {note}
          </Note>
        ))}
      <Card aria-busy={!isCurrent}>
        <ValueRow emphasis label="Required margin" {...getRowProps(preview?.requiredMargin)} />
        <ValueRow label="Available funds" {...getRowProps(preview?.available)} />
        <ValueRow label="Order value" {...getRowProps(preview?.orderValue)} />
        <Divider />
        <ValueRow
          label="Brokerage"
          accessory={plan && <Pill label={`${plan.name} plan`.toUpperCase()} color="highlight" />}
          {...getRowProps(preview?.brokerage)}
        />
        {preview && parseDecimal(preview.depositoryCharge) > 0 && (
          <ValueRow label="Depository charge" {...getRowProps(preview.depositoryCharge)} />
        )}
        <ValueRow
          label={instrument.segment === 'COM' ? 'CTT' : 'STT'}
          {...getRowProps(charges?.stt)}
        />
        <ValueRow label="Exchange charge" {...getRowProps(charges?.exchangeCharge)} />
        <ValueRow label="SEBI fee" {...getRowProps(charges?.sebiFee)} />
        <ValueRow label="Stamp duty" {...getRowProps(charges?.stampDuty)} />
        <ValueRow label="GST" {...getRowProps(charges?.gst)} />
        <Divider />
        <ValueRow label="Total charges" {...getRowProps(preview?.totalCharges)} />
        {preview?.breakEvenPrice !== null && (
          <ValueRow
            label="Break-even price"
            {...getRowProps(preview?.breakEvenPrice, pricePlaces)}
          />
        )}
      </Card>
    </Column>
  );
});
