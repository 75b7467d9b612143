import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Icon from '../../../common/components/Icon';
import ListRow from '../../../common/components/ListRow';
import { useRecords } from '../../../common/hooks/useRecords';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../../common/theme';
import useLiveShare from '../hooks/useLiveShare';
import { liveShares } from '../services/collections';

const ICON_COLORS = { info: 'link', warning: 'warning', danger: 'dangerText' };

function AttentionBar() {
  const navigation = useNavigation();
  const status = useLiveShare().statuses.find(({ needsAttention }) => needsAttention);
  if (!status) {
    return null;
  }
  return (
    <ListRow
      aria-live="polite"
      leading={<Icon name="radio-outline" color={ICON_COLORS[status.tone]} />}
      title={status.title}
      style={[styles.bar, styles[status.tone]]}
      onPress={() =>
        navigation.navigate('WalksTab', { screen: 'LiveShare', initial: false, pop: true })
      }
    />
  );
}

/** Shows on every other screen while a live share needs the walker's attention. */
export default function LiveShareBar() {
  const hasShares = useRecords({ collection: liveShares }).length > 0;
  const isOnLiveShareScreen = useNavigationState(
    (state) => getFocusedRouteNameFromRoute(state.routes[state.index]) === 'LiveShare',
  );
  return hasShares && !isOnLiveShareScreen && <AttentionBar />;
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.page, paddingVertical: 2 },
  info: { backgroundColor: colors.infoTint },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
});
