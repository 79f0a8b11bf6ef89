import { isPositionOpen } from '@/domain/portfolio/positions';
import type { Position } from '@/hooks/queries/positions';

export type PositionListItem =
  | {
      type: 'position';
      key: string;
      position: Position;
      title: string;
      isFirst: boolean;
      isLast: boolean;
    }
  | { type: 'exitAll'; key: string };

export function getPositionKey({ token, product }: Position): string {
  return `${token}:${product}`;
}

function listSectionItems(title: string, positions: Position[]): PositionListItem[] {
  return positions.map((position, index) => ({
    type: 'position',
    key: getPositionKey(position),
    position,
    title,
    isFirst: index === 0,
    isLast: index === positions.length - 1,
  }));
}

/** Exit all follows the open positions, so that a day's closed ones cannot push it out of view. */
export function listPositionItems(positions: Position[]): PositionListItem[] {
  const openPositions = positions.filter(isPositionOpen);
  return [
    ...listSectionItems(
      'Today',
      openPositions.filter(({ carryForward }) => !carryForward),
    ),
    ...listSectionItems(
      'Carried forward',
      openPositions.filter(({ carryForward }) => carryForward),
    ),
    ...(openPositions.length > 0 ? [{ type: 'exitAll', key: 'exitAll' } as const] : []),
    ...listSectionItems(
      'Closed or moved today',
      positions.filter((position) => !isPositionOpen(position)),
    ),
  ];
}
