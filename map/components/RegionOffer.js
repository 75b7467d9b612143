import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Column from '../../common/components/Column';
import Row from '../../common/components/Row';
import { colors, floatingShadow, radii, spacing } from '../../common/theme';
import useCoveringPack from '../hooks/useCoveringPack';
import useRegions from '../hooks/useRegions';
import { findRegionToOffer } from '../services/regionList';
import { describeOffer } from '../services/regionText';
import RegionActionButton from './RegionActionButton';
import RegionProgress from './RegionProgress';

function OfferCard({ point, style }) {
  const { regions, isOnline } = useRegions();
  const region = findRegionToOffer(regions, point);
  const canDownload =
    region && !region.isUnpublished && (isOnline || region.availablePack?.isBundled);
  const { title, message } = describeOffer(region, { canDownload });
  return (
    <Column gap={spacing.sm} style={[styles.card, style]}>
      <Row>
        <Column fill gap={0}>
          <AppText variant="label" color="overlayText">
            {title}
          </AppText>
          <AppText variant="caption" color="overlayMuted">
            {message}
          </AppText>
        </Column>
        {canDownload && <RegionActionButton isOverMap region={region} />}
      </Row>
      {region && <RegionProgress region={region} />}
    </Column>
  );
}

/** Offers the download that covers `point`. Renders nothing where a pack is installed. */
export default function RegionOffer({ point, style }) {
  const pack = useCoveringPack({ point });
  return point && !pack ? <OfferCard point={point} style={style} /> : null;
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 10,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
    ...floatingShadow,
  },
});
