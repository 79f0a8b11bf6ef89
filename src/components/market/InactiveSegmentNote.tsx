import { Note } from '@/components/common/Note';
import { type Segment, SEGMENT_LABELS } from '@/domain/instrument';

export function InactiveSegmentNote({ segment }: { segment: Segment }) {
  return (
    <Note icon="lock" color="warning">
      {`${SEGMENT_LABELS[segment]} trading is not active on your account. To activate it, contact us from Help and about in the Account tab.`}
    </Note>
  );
}
