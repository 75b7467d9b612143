import { useSyncExternalStore } from 'react';
import Card from '../../../common/components/Card';
import Icon from '../../../common/components/Icon';
import ListRow from '../../../common/components/ListRow';
import Section from '../../../common/components/Section';
import useNow from '../../../common/hooks/useNow';
import usePreference from '../../../common/hooks/usePreference';
import useRuntime from '../../../common/hooks/useRuntime';
import { watchStatusPreference } from '../services/collections';
import { describeWatch } from '../services/describeWatch';

function WatchRow({ color, title, message }) {
  const icon = <Icon name="watch" size={24} color={color} />;
  return <ListRow aria-live="polite" leading={icon} title={title} subtitle={message} />;
}

function WatchStatusRow({ watchServer }) {
  const { transfer, problem } = useSyncExternalStore(watchServer.subscribe, watchServer.getState);
  const [status] = usePreference({ preference: watchStatusPreference });
  const now = useNow({ intervalMs: 5000 });
  return <WatchRow {...describeWatch({ status, transfer, problem, now })} />;
}

export default function WatchSection() {
  const { watchServer } = useRuntime().services;
  return (
    <Section title="Watch">
      <Card isList>
        {watchServer ? (
          <WatchStatusRow watchServer={watchServer} />
        ) : (
          <WatchRow
            color="muted"
            title="Not available on this phone"
            message="The watch app is for Wear OS with an Android phone. There is none for Apple Watch."
          />
        )}
      </Card>
    </Section>
  );
}
