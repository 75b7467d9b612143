import { useNavigation } from '@react-navigation/native';
import useUpgradePrompt from '../../account/hooks/useUpgradePrompt';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import { GPX_MIME_TYPE } from '../../common/trackFiles/writeGpx';
import { MAX_ROUTE_NAME_LENGTH, routes } from '../services/collections';
import { writeRouteGpx } from '../services/routeFiles';
import useSavedRoutes from './useSavedRoutes';

export default function useRouteActions({ route }) {
  const navigation = useNavigation();
  const { database, drivers } = useRuntime();
  const { confirm, showToast } = useFeedback();
  const { checkPermission } = useUpgradePrompt();
  const { addRoute } = useSavedRoutes();

  const copying = useAsyncAction({
    async action() {
      const name = `Copy of ${route.name}`.slice(0, MAX_ROUTE_NAME_LENGTH);
      const copy = await addRoute({ ...route, name });
      if (copy) {
        navigation.replace('RouteDetail', { routeId: copy.id });
        showToast({ message: 'Route copied' });
      }
    },
  });

  const exporting = useAsyncAction({
    async action() {
      if (checkPermission({ action: 'exportTracks' })) {
        await drivers.documents.shareFile({
          name: `${route.name}.gpx`,
          mimeType: GPX_MIME_TYPE,
          writeContent: (append) => writeRouteGpx(route, append),
        });
      }
    },
  });

  const deleting = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Delete this route?',
        message:
          'Walks that you recorded along it stay in your logbook. If you published it, it is withdrawn.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await database.remove(routes, route.id);
        navigation.goBack();
      }
    },
  });

  return { copyRoute: copying.run, exportRoute: exporting.run, deleteRoute: deleting.run };
}
