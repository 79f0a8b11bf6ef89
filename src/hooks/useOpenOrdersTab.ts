import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes every pushed screen and shows the tab that holds an order. */
export function useOpenOrdersTab() {
  const navigation = useNavigation();
  return useCallback(
    (followedOrderId?: string) =>
      navigation.dispatch(
        StackActions.popTo('Tabs', { screen: 'Orders', params: { followedOrderId } }),
      ),
    [navigation],
  );
}
