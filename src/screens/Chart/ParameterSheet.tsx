import { useState } from 'react';

import {
  resolveParameters,
  validateParameters,
  type Parameters,
  type ParameterValues,
} from '@/charting/indicators/parameters';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Row } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { parseDecimalInput, toFloat } from '@/domain/decimal';

interface ParameterSheetProps {
  title: string;
  description: string;
  parameters: Parameters;
  values: ParameterValues;
  onSave: (values: ParameterValues) => void;
  onRemove?: () => void;
  onClose: () => void;
}

function mapValues<From, To>(record: Record<string, From>, convert: (value: From) => To) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}

export function ParameterSheet({
  title,
  description,
  parameters,
  values,
  onSave,
  onRemove,
  onClose,
}: ParameterSheetProps) {
  const [texts, setTexts] = useState(() =>
    mapValues(resolveParameters(parameters, values), String),
  );
  const enteredValues = mapValues(texts, (text) => toFloat(parseDecimalInput(text) ?? NaN));
  const errors = validateParameters(parameters, enteredValues);
  const fields = Object.entries(parameters);

  return (
    <Sheet
      visible
      title={title}
      subtitle={description}
      onClose={onClose}
      footer={
        <Row gap="md">
          {onRemove && <Button label="Remove" variant="secondaryDanger" grow onPress={onRemove} />}
          {fields.length > 0 && (
            <Button
              label="Save"
              grow
              disabled={Object.keys(errors).length > 0}
              onPress={() => onSave(enteredValues)}
            />
          )}
        </Row>
      }
    >
      {fields.map(([key, { label, defaultValue, multipleOf }]) => (
        <TextField
          key={key}
          label={label}
          hint={`Default ${defaultValue}`}
          inputMode={multipleOf ? 'numeric' : 'decimal'}
          maxLength={8}
          selectTextOnFocus
          value={texts[key]}
          error={errors[key]}
          onChangeText={(text) => setTexts({ ...texts, [key]: text })}
        />
      ))}
    </Sheet>
  );
}
