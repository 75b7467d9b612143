import useRevokedAccount from '../account/hooks/useRevokedAccount';
import useSession from '../account/hooks/useSession';
import Card from '../common/components/Card';
import ListRow from '../common/components/ListRow';
import Screen from '../common/components/Screen';
import Section from '../common/components/Section';
import Slot from '../common/components/Slot';
import AboutSection from './settings/AboutSection';
import AccountSection from './settings/AccountSection';
import SignOutButton from './settings/SignOutButton';
import UnitsSection from './settings/UnitsSection';

export default function SettingsScreen({ navigation }) {
  const { user } = useSession();
  const revokedAccount = useRevokedAccount();
  return (
    <Screen>
      <AccountSection />
      <Slot name="settings.sections" />
      <UnitsSection />
      <Section title="Your data">
        <Card isList>
          <ListRow
            icon="swap-vertical"
            title="Import, export and backup"
            subtitle="Logs, GPX tracks and a full backup"
            onPress={() => navigation.navigate('YourData')}
          />
          {user && (
            <ListRow
              icon="trash-outline"
              title="Delete account"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </Card>
      </Section>
      <AboutSection />
      {(user || revokedAccount) && <SignOutButton />}
    </Screen>
  );
}
