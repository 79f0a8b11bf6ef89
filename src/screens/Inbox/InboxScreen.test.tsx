import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { InboxScreen } from './InboxScreen';

const MESSAGE = {
  id: '9',
  kind: 'rejection',
  title: 'Order rejected: buy 10 ACME',
  body: 'Not enough funds.',
  token: '7',
  orderId: '31',
  isRead: false,
  createdAt: '2027-01-12T11:00:00+05:30',
};

function renderInbox() {
  return renderScreen(<InboxScreen />, {
    'GET /notifications': { items: [MESSAGE] },
    'POST /notifications/read': { unreadCount: 0 },
  });
}

test('marks the messages that it shows as read', async () => {
  const { api } = await renderInbox();

  await waitFor(() =>
    expect(api.getRequests('POST /notifications/read')[0]?.body).toEqual({ lastId: '9' }),
  );
});

test("a message about an order opens the order's details", async () => {
  const { onNavigate } = await renderInbox();

  await userEvent.press(await screen.findByText(MESSAGE.title));

  expect(onNavigate).toHaveBeenCalledWith('OrderDetail', { orderId: '31' });
});
