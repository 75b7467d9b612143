import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useOnlineQuery from '../../../account/hooks/useOnlineQuery';
import Section from '../../../common/components/Section';
import { useRecords } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import useBlockedAuthorIds from '../hooks/useBlockedAuthorIds';
import { cachedSharedRoutes } from '../services/collections';
import RouteCard from './RouteCard';

const COLLAPSED_ROUTE_COUNT = 3;

/** Published routes over the hill or, with no signal, those of them that are on this phone. */
export default function HillRoutesSection({ hill }) {
  const navigation = useNavigation();
  const { sharedRoutes } = useRuntime().services;
  const load = useCallback(() => sharedRoutes.fetchHillRoutes(hill.id), [sharedRoutes, hill.id]);
  const { data: fetchedRoutes } = useOnlineQuery({ load });
  const cachedRoutes = useRecords({ collection: cachedSharedRoutes });
  const blockedIds = useBlockedAuthorIds();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ROUTE_COUNT);

  const hillRoutes = (fetchedRoutes ?? cachedRoutes).filter(
    ({ hillIds, userId }) => hillIds.includes(hill.id) && !blockedIds.includes(userId),
  );
  if (hillRoutes.length === 0) {
    return null;
  }
  const showAllAction = {
    label: `Show all ${hillRoutes.length}`,
    onPress: () => setVisibleCount(Infinity),
  };
  return (
    <Section title="Published routes" action={hillRoutes.length > visibleCount && showAllAction}>
      {hillRoutes.slice(0, visibleCount).map((route) => (
        <RouteCard
          key={route.id}
          route={route}
          onPress={() => navigation.push('SharedRoute', { routeId: route.id })}
        />
      ))}
    </Section>
  );
}
