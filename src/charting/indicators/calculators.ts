import type { Candle } from '../candle';
import type { Calculator, IndicatorResult } from './definition';

/** The part of a trading-signals indicator that the catalogue uses. */
interface LibraryIndicator<Input, Result> {
  readonly isStable: boolean;
  update(input: Input, replace: boolean): Result | null;
}

type Stage<Input, Result> = (input: Input, isReplacement: boolean) => Result | null;

/** Returns null for a null input and during warm-up, when the library's EMAs already answer. */
export function createStage<Input, Result>(
  indicator: LibraryIndicator<Input, Result>,
): Stage<Input | null, Result> {
  return (input, isReplacement) => {
    if (input === null) return null;
    const result = indicator.update(input, isReplacement);
    return indicator.isStable ? result : null;
  };
}

export function feedCandles<Result>(
  indicator: LibraryIndicator<Candle, Result>,
): Stage<Candle, Result> {
  return createStage(indicator);
}

export function feedCloses<Result>(
  indicator: LibraryIndicator<number, Result>,
): Stage<Candle, Result> {
  const stage = createStage(indicator);
  return (candle, isReplacement) => stage(candle.close, isReplacement);
}

export function feedVolumes(indicator: LibraryIndicator<number, number>): Stage<Candle, number> {
  const stage = createStage(indicator);
  return (candle, isReplacement) => stage(candle.volume, isReplacement);
}

export function mapResult<Result>(
  stage: Stage<Candle, Result>,
  transform: (result: Result, candle: Candle) => IndicatorResult,
): Calculator {
  return (candle, isReplacement) => {
    const result = stage(candle, isReplacement);
    return result === null ? null : transform(result, candle);
  };
}

export function convertToPercent(stage: Stage<Candle, number>): Calculator {
  return mapResult(stage, (fraction) => fraction * 100);
}

/** Folds candles into a state. `reduce` must not mutate it: a replacement reuses the previous one. */
export function reduceCandles<State>(
  reduce: (state: State | undefined, candle: Candle) => State,
): Stage<Candle, State> {
  let previousState: State | undefined;
  let state: State | undefined;
  return (candle, isReplacement) => {
    if (!isReplacement) previousState = state;
    state = reduce(previousState, candle);
    return state;
  };
}

/** Yields the last `count` closes, once there are that many. */
export function collectCloses(count: number): Stage<Candle, number[]> {
  const stage = reduceCandles<number[]>((closes = [], { close }) =>
    [...closes, close].slice(-count),
  );
  return (candle, isReplacement) => {
    const closes = stage(candle, isReplacement);
    return closes?.length === count ? closes : null;
  };
}
