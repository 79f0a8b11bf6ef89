import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Stack';
import { InstrumentRow } from '@/components/market/InstrumentRow';
import { PriceColumn } from '@/components/market/PriceColumn';
import { findField, formatFieldValue, type ScanField } from '@/domain/scans';
import type { Schema } from '@/services/api/types';

interface ScanMatchRowProps {
  match: Schema<'ScanMatch'>;
  fields: ScanField[];
  isStale: boolean;
}

export function ScanMatchRow({ match, fields, isStale }: ScanMatchRowProps) {
  const { instrument, ltp, close, values } = match;
  return (
    <InstrumentRow
      testID="scan-match"
      instrument={instrument}
      trailing={<PriceColumn instrument={instrument} price={{ ltp, close, isStale }} />}
      footer={
        <Row wrap gap="xs">
          {Object.entries(values).map(([fieldId, value]) => {
            const field = findField(fields, fieldId);
            return (
              <Pill key={fieldId} label={`${field.label}: ${formatFieldValue(value, field)}`} />
            );
          })}
        </Row>
      }
    />
  );
}
