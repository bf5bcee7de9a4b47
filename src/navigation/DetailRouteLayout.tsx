import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

interface DetailRouteLayoutProps {
  routeKey: string;
  children: ReactNode;
}

/** Unmounts a screen that Back can no longer reach. A tab navigator would keep it and its state. */
export function DetailRouteLayout({ routeKey, children }: DetailRouteLayoutProps): ReactNode {
  const isInHistory = useNavigationState((state) =>
    (state.history as { key: string }[]).some(({ key }) => key === routeKey),
  );
  return isInHistory ? children : null;
}
