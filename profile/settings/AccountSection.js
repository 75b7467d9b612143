import { useNavigation } from '@react-navigation/native';
import SignInNotice from '../../account/components/SignInNotice';
import useEntitlement from '../../account/hooks/useEntitlement';
import useSession from '../../account/hooks/useSession';
import { describeSubscription } from '../../account/services/subscriptionText';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Section from '../../common/components/Section';
import ConfirmEmailCard from './ConfirmEmailCard';

export default function AccountSection() {
  const navigation = useNavigation();
  const { user, displayName } = useSession();
  const { entitlement, isPremium } = useEntitlement();
  return (
    <Section title="Account">
      <SignInNotice purpose="back up your log and use it on another phone" />
      <Card isList>
        {user && (
          <ListRow
            icon="person-circle-outline"
            title="Signed in"
            subtitle={user.email ?? user.phoneNumber}
          />
        )}
        <ListRow
          icon="id-card-outline"
          title="Display name"
          subtitle={displayName}
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon={isPremium ? 'star' : 'star-outline'}
          {...describeSubscription(entitlement)}
          onPress={() => navigation.navigate('Upgrade')}
        />
        {user && (
          <ListRow
            icon="finger-print"
            title="Passkeys"
            subtitle="Sign in with your face, finger or PIN"
            onPress={() => navigation.navigate('Passkeys')}
          />
        )}
      </Card>
      <ConfirmEmailCard />
    </Section>
  );
}
