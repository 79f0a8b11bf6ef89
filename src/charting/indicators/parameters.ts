export interface Parameter {
  label: string;
  defaultValue: number;
  minimum: number;
  maximum: number;
  /** Unset for a parameter that takes any decimal. */
  multipleOf?: 1 | 2;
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
  return { fast: definePeriod(fast, 'Fast period'), slow: definePeriod(slow, 'Slow period') };
}

/** Returns the message to show beside the field, or undefined when `value` is allowed. */
export function validateParameter(parameter: Parameter, value: number): string | undefined {
  const { minimum, maximum, multipleOf } = parameter;
  const isInRange = value >= minimum && value <= maximum;
  if (isInRange && (multipleOf === undefined || value % multipleOf === 0)) return undefined;
  const kind = multipleOf ? { 1: 'a whole number', 2: 'an even number' }[multipleOf] : 'a number';
  return `Enter ${kind} from ${minimum} to ${maximum}`;
}

/** Replaces missing and invalid values, as a layout from another release may hold, by defaults. */
export function resolveParameters(
  parameters: Parameters,
  values: ParameterValues = {},
): ParameterValues {
  return Object.fromEntries(
    Object.entries(parameters).map(([key, parameter]) => {
      const value = values[key] ?? NaN;
      return [key, validateParameter(parameter, value) ? parameter.defaultValue : value];
    }),
  );
}
