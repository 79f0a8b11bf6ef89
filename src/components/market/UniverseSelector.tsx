import { type Choice, ChoiceChip } from '@/components/common/ChoiceSheet';
import { Row } from '@/components/common/Stack';
import { type Exchange, SEGMENT_LABELS } from '@/domain/instrument';
import {
  changeUniverse,
  type ContractType,
  SEGMENTS_BY_EXCHANGE,
  type Universe,
} from '@/domain/universe';

const EXCHANGE_CHOICES: Choice<Exchange>[] = [
  { value: 'NSE', label: 'NSE', description: 'Equity, F&O and currency' },
  { value: 'BSE', label: 'BSE', description: 'Equity and F&O' },
  { value: 'MCX', label: 'MCX', description: 'Commodities' },
];

const CONTRACT_TYPE_CHOICES: Choice<ContractType>[] = [
  { value: 'futures', label: 'Futures' },
  { value: 'options', label: 'Options' },
];

interface UniverseSelectorProps {
  universe: Universe;
  onChange: (universe: Universe) => void;
}

export function UniverseSelector({ universe, onChange }: UniverseSelectorProps) {
  const applyChange = (change: Partial<Universe>) => onChange(changeUniverse(universe, change));
  return (
    <Row wrap gap="sm">
      <ChoiceChip
        title="Exchange"
        choices={EXCHANGE_CHOICES}
        value={universe.exchange}
        onChange={(exchange) => applyChange({ exchange })}
      />
      <ChoiceChip
        title="Segment"
        choices={SEGMENTS_BY_EXCHANGE[universe.exchange].map((segment) => ({
          value: segment,
          label: SEGMENT_LABELS[segment],
        }))}
        value={universe.segment}
        onChange={(segment) => applyChange({ segment })}
      />
      {universe.contractType && (
        <ChoiceChip
          title="Contracts"
          choices={CONTRACT_TYPE_CHOICES}
          value={universe.contractType}
          onChange={(contractType) => applyChange({ contractType })}
        />
      )}
    </Row>
  );
}
