import EmptyState from './EmptyState';
import Screen from './Screen';

/** For a link to something that does not exist, or a record deleted on another phone. */
export default function NotFoundScreen({ itemName }) {
  return (
    <Screen>
      <EmptyState
        icon="help"
        title={`That ${itemName} is not here`}
        message="It may have been deleted, or the link may be wrong."
      />
    </Screen>
  );
}
