import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Section from '../../../common/components/Section';

export default function LiveShareIntro() {
  return (
    <Section title="How it works">
      <Card isList>
        <ListRow
          icon="link-outline"
          title="Send a link"
          subtitle="It opens in any browser, with no app and no account."
        />
        <ListRow
          icon="map-outline"
          title="They follow your walk"
          subtitle="Your position, track, route, summits and battery, whenever you have signal."
        />
        <ListRow
          icon="alarm-outline"
          title="They know when to worry"
          subtitle="Miss your due-back time and the page tells them what to do, even if your phone is flat."
        />
        <ListRow
          icon="lock-closed-outline"
          title="It ends by itself"
          subtitle="An hour after you finish, or after 24 hours unless you renew it."
        />
      </Card>
    </Section>
  );
}
