import { Linking, StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Touchable from '../../../common/components/Touchable';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import { TOUCH_TARGET_SIZE } from '../../../common/theme';

/** The licence requires this link beside the data. */
export default function ForecastCredit() {
  const { run: openSite } = useAsyncAction({
    action: () => Linking.openURL('https://open-meteo.com/'),
  });
  return (
    <Touchable role="link" onPress={openSite} style={styles.link}>
      <AppText variant="caption" color="link">
        Weather data by Open-Meteo.com
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
