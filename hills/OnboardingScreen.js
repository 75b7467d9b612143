import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import Column from '../common/components/Column';
import ListRow from '../common/components/ListRow';
import Screen from '../common/components/Screen';
import Slot from '../common/components/Slot';
import { formatNumber } from '../common/format/text';
import { spacing } from '../common/theme';
import Skyline from './components/Skyline';
import { HILL_COUNT, HILL_LISTS } from './services/hillTable';

const HIGHLIGHTS = [
  {
    icon: 'checkmark-done',
    title: 'One summit ticks every list',
    subtitle: `${formatNumber(HILL_COUNT)} British and Irish hills on ${HILL_LISTS.length} lists.`,
  },
  {
    icon: 'map',
    title: 'Made for no signal',
    subtitle: 'Maps, route planning and recording all work on the hill.',
  },
  {
    icon: 'chatbubbles',
    title: 'A guide that stays on your phone',
    subtitle: 'Ask about hills, routes and your own walking. It works offline and uploads nothing.',
  },
];

export default function OnboardingScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const chooseLists = () => navigation.navigate('ChooseLists');
  const footer = (
    <>
      <Slot name="onboarding.actions" onContinue={chooseLists} />
      <Button variant="secondary" label="Continue offline" onPress={chooseLists} />
      <AppText variant="caption" color="muted" align="center">
        Your log stays on this phone until you sign in.
      </AppText>
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <ScrollView
        tabIndex={0}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.page}
      >
        <View style={styles.skyline}>
          <Skyline />
        </View>
        <Column gap={spacing.sm} style={styles.content}>
          <AppText role="heading" variant="figure">
            Fellmark
          </AppText>
          <AppText color="muted">Every hill you have climbed, and every one still to go.</AppText>
          {HIGHLIGHTS.map((highlight) => (
            <ListRow key={highlight.title} {...highlight} />
          ))}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  skyline: { flexGrow: 1, minHeight: 144, maxHeight: 330 },
  content: { padding: spacing.page },
});
