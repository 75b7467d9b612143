import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useFeedback from '../../../common/hooks/useFeedback';
import useSummitOffers from '../hooks/useSummitOffers';

const EXCLUDED_SCREEN_NAMES = ['ActivityLink', 'Record'];

/** Announces an offer when it arrives, and at each launch until it is answered. */
export default function SummitOfferReminder() {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const hasOffers = useSummitOffers({}).offers.length > 0;

  useEffect(() => {
    if (hasOffers && !EXCLUDED_SCREEN_NAMES.includes(navigation.getCurrentRoute()?.name)) {
      showToast({
        message: 'Strava’s data was removed, but your summits are still ticked',
        action: { label: 'Review', onPress: () => navigation.navigate('ActivityLink') },
      });
    }
  }, [hasOffers, navigation, showToast]);

  return null;
}
