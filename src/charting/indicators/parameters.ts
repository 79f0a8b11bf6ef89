export interface Parameter {
  label: string;
  defaultValue: number;
  minimum: number;
  maximum: number;
  /** Unset for a parameter that takes any decimal. */
  multipleOf?: 1 | 2;
  /** The key of another parameter, which this one must stay below. */
  lessThan?: string;
}

export type Parameters = Record<string, Parameter>;
export type ParameterValues = Record<string, number>;

export function definePeriod(defaultValue: number, label = 'Period', minimum = 2): Parameter {
  return { label, defaultValue, minimum, maximum: 500, multipleOf: 1 };
}

export function defineSmoothing(defaultValue: number, label = 'Smoothing'): Parameter {
  return definePeriod(defaultValue, label, 1);
}

export function defineDecimal(
  defaultValue: number,
  label: string,
  minimum: number,
  maximum: number,
): Parameter {
  return { label, defaultValue, minimum, maximum };
}

export function defineMultiplier(defaultValue: number, label = 'Multiplier'): Parameter {
  return defineDecimal(defaultValue, label, 0.1, 20);
}

export function defineFastAndSlow(fast: number, slow: number) {
  return {
    fast: { ...definePeriod(fast, 'Fast period'), lessThan: 'slow' },
    slow: definePeriod(slow, 'Slow period'),
  };
}

function validateRange({ minimum, maximum, multipleOf }: Parameter, value = NaN) {
  const isInRange = value >= minimum && value <= maximum;
  if (isInRange && (multipleOf === undefined || value % multipleOf === 0)) return undefined;
  const kind = multipleOf ? { 1: 'a whole number', 2: 'an even number' }[multipleOf] : 'a number';
  return `Enter ${kind} from ${minimum} to ${maximum}`;
}

/** Returns the message to show beside each invalid field, by its key. */
export function validateParameters(parameters: Parameters, values: ParameterValues) {
  const messages: Record<string, string> = {};
  for (const [key, parameter] of Object.entries(parameters)) {
    const { lessThan } = parameter;
    const rangeMessage = validateRange(parameter, values[key]);
    if (rangeMessage) messages[key] = rangeMessage;
    else if (lessThan && values[key]! >= values[lessThan]!) {
      messages[key] = `Keep this below the ${parameters[lessThan]!.label.toLowerCase()}`;
    }
  }
  return messages;
}

/** Fills in defaults. An invalid set, as a layout from another release may hold, is all defaults. */
export function resolveParameters(
  parameters: Parameters,
  values: ParameterValues = {},
): ParameterValues {
  const resolvedValues = Object.fromEntries(
    Object.entries(parameters).map(([key, { defaultValue }]) => [key, values[key] ?? defaultValue]),
  );
  const isValid = Object.keys(validateParameters(parameters, resolvedValues)).length === 0;
  return isValid || Object.keys(values).length === 0
    ? resolvedValues
    : resolveParameters(parameters);
}
