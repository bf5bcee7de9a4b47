import { useState, type ReactElement } from 'react';

import { useStoreSelector } from '@/hooks/useStore';
import { selectRoutes } from '@/redux/selectors/infoSelectors';
import type { EvacuationRoute } from '@/types/info';

import { EmptyPanel } from '../common/EmptyPanel';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RouteCard } from './RouteCard';
import { RouteEditorSheet } from './RouteEditorSheet';

export function RoutesTab(): ReactElement {
  const routes = useStoreSelector(selectRoutes);
  const [editor, setEditor] = useState<{ route?: EvacuationRoute } | null>(null);

  return (
    <>
      {routes.length === 0 ? (
        <EmptyPanel
          illustration="route"
          title="Where would you go?"
          message="Write down a way out of your area and a place to meet."
          action={{ label: 'Add route', onPress: () => setEditor({}) }}
        />
      ) : (
        <>
          {routes.map((route) => (
            <RouteCard key={route.id} route={route} onEdit={() => setEditor({ route })} />
          ))}
          <Button label="Add route" icon="add" variant="outline" onPress={() => setEditor({})} />
          <Notice message="Try each route together once. If local authorities name a different way, follow theirs." />
        </>
      )}
      {editor && <RouteEditorSheet route={editor.route} onClose={() => setEditor(null)} />}
    </>
  );
}
