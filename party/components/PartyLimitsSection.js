import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Section from '../../common/components/Section';

export default function PartyLimitsSection() {
  return (
    <Section title="Before you rely on it">
      <Card isList>
        <ListRow
          icon="bluetooth"
          title="Range is tens of metres"
          subtitle="Rock and bodies cut it. A position travels up to three hops from phone to phone. If you are both signed in and have signal, distance does not matter."
        />
        <ListRow
          icon="lock-closed-outline"
          title="Keep Fellmark open, or record a walk"
          subtitle="Otherwise your position stops updating. Others may not find a locked iPhone: unlock it if someone has lost you."
        />
        <ListRow
          icon="key-outline"
          title="Anyone with the code can see you"
          subtitle="It keeps out passers-by. Someone who recorded the Bluetooth signal could work it out with a computer."
        />
        <ListRow
          icon="flask-outline"
          title="Not yet tried on real phones"
          subtitle="Check that you can see each other before you set off, and agree where to meet."
        />
      </Card>
    </Section>
  );
}
