import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import { getBoundingBox } from '../../../common/geo/distance';
import MapPreview from '../../../map/components/MapPreview';
import RouteFigures from '../../components/RouteFigures';
import { getRoutePoints } from '../../services/routeLine';

/** A published route as other walkers see it. Children are the map's layers. */
export default function RouteOverview({ route, authorName, onOpenMap, children }) {
  const box = getBoundingBox(getRoutePoints(route));
  return (
    <>
      <MapPreview label="Open the map of this route" height={240} box={box} onPress={onOpenMap}>
        {children}
      </MapPreview>
      <Card>
        <Column gap={2}>
          <AppText variant="title">{route.name}</AppText>
          <AppText color="muted">By {authorName}</AppText>
        </Column>
        <RouteFigures figures={route} />
      </Card>
    </>
  );
}
