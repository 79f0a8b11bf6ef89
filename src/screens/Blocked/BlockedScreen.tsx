import { SupportContacts } from '@/components/auth/SupportContacts';
import { Button } from '@/components/common/Button';
import { QueryState } from '@/components/common/QueryState';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StateMessage } from '@/components/common/StateMessage';
import { NoticeScreen } from '@/components/layout/NoticeScreen';
import { useBroker } from '@/hooks/queries/client';
import { endSession } from '@/stores/session';

export function BlockedScreen() {
  const brokerQuery = useBroker();
  return (
    <NoticeScreen
      actions={
        <Button variant="secondary" label="Back to sign-in" onPress={() => endSession('signOut')} />
      }
    >
      <StateMessage
        icon="block"
        color="loss"
        title="Your account is blocked"
        message="You cannot trade from the app for now. Contact us to learn why, or to close a position."
      />
      <QueryState query={brokerQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {(broker) => <SupportContacts broker={broker} />}
      </QueryState>
    </NoticeScreen>
  );
}
