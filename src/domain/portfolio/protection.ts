import type { Scaled } from '../decimal';
import { checkBeyond, checkTicks } from '../orders/fieldChecks';
import type { Contract } from '../orders/terms';

/** An absent level is undefined, and unreadable text is NaN. */
export interface ProtectionLevels {
  stopLoss?: Scaled;
  target?: Scaled;
  trailStep?: Scaled;
}

type ProtectionErrors = Partial<Record<keyof ProtectionLevels, string>>;

export function checkProtection(
  { stopLoss, target, trailStep }: ProtectionLevels,
  { netQty, instrument }: { netQty: number; instrument: Contract },
  ltp: Scaled | undefined,
): ProtectionErrors {
  function checkLevel(level: Scaled | undefined, sign: number, label: string) {
    if (level === undefined) return undefined;
    return (
      checkTicks(level, instrument, label) ?? checkBeyond(level, ltp, sign, label, 'the last price')
    );
  }
  function checkTrailStep() {
    if (trailStep === undefined) return undefined;
    if (stopLoss === undefined) return 'Set a stop-loss to trail';
    return checkTicks(trailStep, instrument, 'Trailing step');
  }
  return {
    stopLoss: checkLevel(stopLoss, -Math.sign(netQty), 'Stop-loss'),
    target: checkLevel(target, Math.sign(netQty), 'Target'),
    trailStep: checkTrailStep(),
  };
}
