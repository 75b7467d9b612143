import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Icon from '../../../common/components/Icon';
import RouteSummaryRow from '../../components/RouteSummaryRow';

/** A saved route, or a published one with its author. */
export default function RouteCard({ route, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <RouteSummaryRow
        route={route}
        trailing={<Icon name="chevron-forward" size={18} color="muted" />}
      >
        {Boolean(route.authorName) && (
          <AppText variant="caption" color="muted">
            By {route.authorName}
          </AppText>
        )}
      </RouteSummaryRow>
    </Card>
  );
}
