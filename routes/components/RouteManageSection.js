import { useState } from 'react';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Section from '../../common/components/Section';
import useRouteActions from '../hooks/useRouteActions';
import useSavedRoutes from '../hooks/useSavedRoutes';
import RouteNameSheet from './RouteNameSheet';

export default function RouteManageSection({ route }) {
  const { checkCanSave, updateRoute } = useSavedRoutes();
  const { copyRoute, exportRoute, deleteRoute } = useRouteActions({ route });
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Section title="This route">
      <Card isList>
        <ListRow icon="text" title="Rename" onPress={() => setIsRenaming(checkCanSave(route.id))} />
        <ListRow icon="copy-outline" title="Make a copy" onPress={copyRoute} />
        <ListRow icon="share-outline" title="Export GPX" onPress={exportRoute} />
      </Card>
      <Button variant="danger" icon="trash-outline" label="Delete route" onPress={deleteRoute} />
      {isRenaming && (
        <RouteNameSheet
          title="Rename route"
          initialName={route.name}
          onSubmit={(name) => updateRoute(route.id, { name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Section>
  );
}
