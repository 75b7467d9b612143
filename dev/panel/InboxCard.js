import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import AppText from '../../common/components/AppText';
import ListRow from '../../common/components/ListRow';
import useNow from '../../common/hooks/useNow';
import { getDevUrl } from '../backend/appSettings';
import { INBOX_PORT } from '../servers/account/ports';
import PanelCard from './PanelCard';

const VISIBLE_MESSAGE_COUNT = 4;

export default function InboxCard() {
  const inboxUrl = getDevUrl(INBOX_PORT);
  const polledAt = useNow({ intervalMs: 2000 });
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    fetch(`${inboxUrl}/messages`)
      .then((response) => (response.ok ? response.json() : null))
      .then(setMessages, () => setMessages(null));
  }, [inboxUrl, polledAt]);

  return (
    <PanelCard title="Inbox">
      {!messages?.length && (
        <AppText variant="caption">
          {messages ? 'E-mails and texts appear here.' : 'The inbox server is not running.'}
        </AppText>
      )}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, to, subject, text, linkPath }) => (
        <ListRow
          key={id}
          title={subject ?? text}
          subtitle={to}
          onPress={linkPath && (() => Linking.openURL(inboxUrl + linkPath))}
        />
      ))}
    </PanelCard>
  );
}
