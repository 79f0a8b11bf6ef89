import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Like `useState`, for a screen's unsaved input. A PIN lock or a new sign-in unmounts the screen
 * and restores only its route, so the state is copied to the route's `draft` param.
 */
export function useResumableState<State>(createInitialState: () => State) {
  const { setParams } = useNavigation<{ setParams: (params: { draft: State }) => void }>();
  const params: { draft?: State } | undefined = useRoute().params;
  const [state, setState] = useState(() => params?.draft ?? createInitialState());
  useEffect(() => setParams({ draft: state }), [state, setParams]);
  return [state, setState] as const;
}
