import type { ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/useStore';
import { selectRoutes } from '@/redux/selectors/infoSelectors';

import { RouteDetails } from '../info/RouteDetails';
import { RecordListSection } from './RecordListSection';

export function RouteSection(): ReactElement {
  const routes = useStoreSelector(selectRoutes);

  return (
    <RecordListSection
      icon="route"
      title="Evacuation routes"
      rows={routes}
      emptyMessage="No routes yet. If you are told to leave, take the route your local authorities give."
      getName={(route) => route.name}
      renderDetails={(route) => <RouteDetails route={route} />}
    />
  );
}
