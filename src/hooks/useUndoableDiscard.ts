import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { pushToast } from '@/stores/toasts';

/** Close and Android's Back send the first; the iOS back swipe sends the second. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Offers Undo when the client leaves a form that has unsaved input. Undo reopens the route with its
 * params, so the form must keep its draft there.
 */
export function useUndoableDiscard(hasUnsavedInput: boolean, message: string): void {
  const navigation = useNavigation();
  const { name, params } = useRoute();

  useEffect(() => {
    if (!hasUnsavedInput) return;
    return navigation.addListener('beforeRemove', ({ data }) => {
      if (!BACK_ACTION_TYPES.includes(data.action.type)) return;
      const reopenForm = () => navigation.dispatch(StackActions.push(name, params));
      pushToast({ message, action: { label: 'Undo', onPress: reopenForm } });
    });
  }, [hasUnsavedInput, message, name, navigation, params]);
}
