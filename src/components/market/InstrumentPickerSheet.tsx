import { Sheet } from '@/components/common/Sheet';
import { getInstrumentDescription, type InstrumentSummary } from '@/domain/instrumentSummary';
import { recordRecentInstrument } from '@/stores/recentInstruments';

import { InstrumentRow } from './InstrumentRow';
import { InstrumentSearch } from './InstrumentSearch';

interface InstrumentPickerSheetProps {
  title: string;
  /** Disables indices, which cannot be traded. */
  tradableOnly?: boolean;
  onSelect: (instrument: InstrumentSummary) => void;
  onClose: () => void;
}

/** Search in a sheet, for a screen that needs one instrument. It closes on a choice. */
export function InstrumentPickerSheet({
  title,
  tradableOnly = false,
  onSelect,
  onClose,
}: InstrumentPickerSheetProps) {
  return (
    <Sheet visible scroll={false} title={title} onClose={onClose}>
      <InstrumentSearch
        renderRow={(instrument) => (
          <InstrumentRow
            instrument={instrument}
            detail={getInstrumentDescription(instrument)}
            trailing={null}
            disabled={tradableOnly && instrument.instType === 'INDEX'}
            onPress={() => {
              void recordRecentInstrument(instrument);
              onClose();
              onSelect(instrument);
            }}
          />
        )}
      />
    </Sheet>
  );
}
