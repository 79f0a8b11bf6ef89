import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Card } from '@/components/common/Card';
import { IconBadge, type IconName } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { QueryState } from '@/components/common/QueryState';
import { Column, Row } from '@/components/common/Stack';
import { StateMessage } from '@/components/common/StateMessage';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Screen } from '@/components/layout/Screen';
import { PagedCardList } from '@/components/orders/CardList';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import { formatTimestamp } from '@/domain/time';
import { type InboxMessage, useMarkRead, useNotifications } from '@/hooks/queries/notifications';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getServerTime } from '@/services/realtime/serverTime';
import type { ColorName } from '@/theme/themes';

const BADGES: Record<InboxMessage['kind'], { name: IconName; color: ColorName }> = {
  alert: { name: 'notifications-active', color: 'highlight' },
  gtt: { name: 'bolt', color: 'brand' },
  protection: { name: 'shield', color: 'warning' },
  rejection: { name: 'block', color: 'loss' },
  squareOff: { name: 'access-time', color: 'warning' },
};

function MessageCard({ message }: { message: InboxMessage }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { orderId, token } = message;
  return (
    <Touchable
      accessibilityHint={orderId ? "Opens the order's details" : 'Opens the quote'}
      onPress={() =>
        orderId
          ? navigation.navigate('OrderDetail', { orderId })
          : navigation.navigate('Quote', { token })
      }
    >
      <Card>
        <Row gap="md" align="flex-start">
          {!isLargeText && <IconBadge {...BADGES[message.kind]} />}
          <Column grow gap="xs">
            <Text weight="semibold">{message.title}</Text>
            <Text color="foregroundMuted">{message.body}</Text>
            <Row wrap gap="sm">
              <Text variant="caption" color="foregroundMuted" numeric>
                {formatTimestamp(message.createdAt, getServerTime())}
              </Text>
              {!message.isRead && <Pill dot label="NEW" />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

export function InboxScreen() {
  const navigation = useNavigation();
  const query = useNotifications();
  const { mutate: markRead } = useMarkRead();
  const newestUnreadId = query.data?.find((message) => !message.isRead)?.id;

  // The list is not fetched again, so its NEW marks stay for this visit.
  useEffect(() => {
    if (newestUnreadId) markRead(newestUnreadId);
  }, [markRead, newestUnreadId]);

  return (
    <Screen title="Inbox" scroll={false}>
      <QueryState
        query={query}
        skeleton={<CardSkeletons />}
        isEmpty={(messages) => messages.length === 0}
        empty={
          <StateMessage
            icon="notifications-none"
            title="Nothing new"
            message="Alerts, GTT orders, rejections and square-offs show here and go to your e-mail."
            action={{
              label: 'Set an alert',
              onPress: () => navigation.navigate('StandingInstructions', { tab: 'alerts' }),
            }}
          />
        }
      >
        {(messages) => (
          <PagedCardList
            query={query}
            data={messages}
            renderItem={({ item }) => <MessageCard message={item} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
