import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import {
  type PendingRequest,
  removePendingRequest,
  usePendingOrderStore,
} from '@/stores/pendingOrders';

import { AlertCard } from './AlertCard';

function NotPlacedCard({ request }: { request: PendingRequest }) {
  const navigation = useNavigation();
  const { clientOrderId, description, ticket } = request;
  const dismissRequest = () => void removePendingRequest(clientOrderId);
  return (
    <AlertCard
      icon="error-outline"
      color="loss"
      title="Order not placed"
      message={`${description} did not reach us in time. Nothing was traded.`}
    >
      {ticket && (
        <Button
          grow
          size="small"
          variant="secondary"
          label="Place again"
          onPress={() => {
            navigation.navigate('OrderTicket', {
              ...ticket,
              side: ticket.draft.side,
              clientOrderId,
            });
            dismissRequest();
          }}
        />
      )}
      <Button grow size="small" variant="secondary" label="Dismiss" onPress={dismissRequest} />
    </AlertCard>
  );
}

/** One card for each request that is still being checked or turned out not to be placed. */
export function PendingRequestCards() {
  const requests = usePendingOrderStore((state) => state.data);
  return requests.map((request) =>
    request.isNotPlaced ? (
      <NotPlacedCard key={request.clientOrderId} request={request} />
    ) : (
      <AlertCard
        key={request.clientOrderId}
        icon="hourglass-empty"
        color="warning"
        title="Checking your order"
        message={`${request.description} may have gone through. Do not place it again until we know.`}
      />
    ),
  );
}
