import { useEffect, useState } from 'react';

import { useOpenOrdersTab } from './useOpenOrdersTab';

/**
 * Opens Orders, and returns true, when the route had `isSubmitted` set before its screen mounted.
 * A PIN lock or a new sign-in remounts the screen, which must not offer to send its order again.
 */
export function useRedirectIfSubmitted(isSubmitted = false): boolean {
  const openOrdersTab = useOpenOrdersTab();
  const [wasSubmittedBeforeMount] = useState(isSubmitted);

  useEffect(() => {
    if (wasSubmittedBeforeMount) openOrdersTab();
  }, [wasSubmittedBeforeMount, openOrdersTab]);

  return wasSubmittedBeforeMount;
}
