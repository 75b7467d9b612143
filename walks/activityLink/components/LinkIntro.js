import SignInNotice from '../../../account/components/SignInNotice';
import useSession from '../../../account/hooks/useSession';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Screen from '../../../common/components/Screen';
import ConnectButton from './ConnectButton';
import DescriptionPreview from './DescriptionPreview';
import SummitOfferCard from './SummitOfferCard';

export default function LinkIntro() {
  const { user } = useSession();
  return (
    <Screen footer={user ? <ConnectButton /> : <SignInNotice purpose="connect to Strava" />}>
      <SummitOfferCard />
      <AppText variant="title">Finish a hike on Strava and your lists tick themselves</AppText>
      <AppText color="muted">It is free, and works even while your phone is off.</AppText>
      <Card isList>
        <ListRow
          icon="flag-outline"
          title="Summits found for you"
          subtitle="Hikes, walks and runs join your logbook. Rides are left out."
        />
        <ListRow
          icon="time-outline"
          title="Your past hills too"
          subtitle="Scan your earlier activities once you have connected."
        />
        <ListRow
          icon="create-outline"
          title="Progress on each hill day"
          subtitle="One line under your own description. You can turn it off."
        />
        <DescriptionPreview />
      </Card>
      <AppText variant="caption" color="muted">
        In Fellmark, only you see what comes from Strava. If you disconnect, its tracks are removed
        and you choose whether to keep the summits.
      </AppText>
    </Screen>
  );
}
