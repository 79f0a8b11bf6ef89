import { useState } from 'react';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet of radio rows that closes on a choice. */
export function ChoiceSheet<Value extends string>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  return (
    <Sheet visible title={title} onClose={onClose}>
      <RowGroup>
        {choices.map((choice) => (
          <ListRow
            key={choice.value}
            role="radio"
            aria-checked={choice.value === value}
            title={choice.label}
            subtitle={choice.description}
            trailing={choice.value === value ? <Icon name="check" color="brand" /> : null}
            onPress={() => {
              onClose();
              onChange(choice.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** A chip that shows the current choice and opens the others. */
export function ChoiceChip<Value extends string>(props: ChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.choices.find((choice) => choice.value === props.value)?.label;
  return (
    <>
      <Chip
        label={label}
        icon="expand-more"
        aria-label={`${props.title}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={{ flexDirection: 'row-reverse' }}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
