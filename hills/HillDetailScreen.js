import { useMemo } from 'react';
import ActionTileRow from '../common/components/ActionTileRow';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import Card from '../common/components/Card';
import Column from '../common/components/Column';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import Section from '../common/components/Section';
import Slot from '../common/components/Slot';
import StatRow from '../common/components/StatRow';
import { joinNames } from '../common/format/text';
import { formatCompassPoint } from '../common/format/units';
import { getBearingDeg, getDistanceM } from '../common/geo/distance';
import useFormatters from '../common/hooks/useFormatters';
import HillAscentsSection from './components/HillAscentsSection';
import HillFactsSection from './components/HillFactsSection';
import HillListsSection from './components/HillListsSection';
import HillRow from './components/HillRow';
import SummitMark from './components/SummitMark';
import useProgress from './hooks/useProgress';
import { getHill } from './services/hillTable';
import { findNeighbouringHills } from './services/neighbours';

function NeighboursSection({ hill, navigation }) {
  const { formatDistance } = useFormatters();
  const neighbours = useMemo(() => findNeighbouringHills(hill, { maxCount: 4 }), [hill]);
  if (neighbours.length === 0) {
    return null;
  }
  return (
    <Section title="Nearby">
      <Card isList>
        {neighbours.map((neighbour) => (
          <HillRow
            key={neighbour.id}
            hill={neighbour}
            detail={`${formatDistance(getDistanceM(hill, neighbour))} ${formatCompassPoint(getBearingDeg(hill, neighbour))}`}
            onPress={() => navigation.push('HillDetail', { hillId: neighbour.id })}
          />
        ))}
      </Card>
    </Section>
  );
}

export default function HillDetailScreen({ route, navigation }) {
  const { formatHeight } = useFormatters();
  const progress = useProgress();
  const hill = getHill(route.params.hillId);
  if (!hill) {
    return <NotFoundScreen itemName="hill" />;
  }
  const ascents = progress.getHillAscents(hill.id);

  return (
    <Screen>
      <ScreenHeader title={hill.name} />
      <Card>
        <Row gap={12}>
          <Column fill gap={2}>
            <AppText variant="title">{hill.name}</AppText>
            {hill.alternativeNames.length > 0 && (
              <AppText color="muted">Also {joinNames(hill.alternativeNames)}</AppText>
            )}
            <AppText color="muted">{hill.area}</AppText>
          </Column>
          <SummitMark size={36} isBagged={ascents.length > 0} />
        </Row>
        <StatRow
          stats={[
            { label: 'Height', value: formatHeight(hill.heightM) },
            { label: 'Drop', value: formatHeight(hill.dropM) },
            { label: 'Grid reference', value: hill.gridRef },
          ]}
        />
      </Card>
      <Button
        icon="checkmark-circle"
        label="Log summit"
        onPress={() => navigation.push('ManualLog', { hillId: hill.id })}
      />
      <ActionTileRow>
        <Slot name="hillDetail.actions" hill={hill} />
      </ActionTileRow>
      {ascents.length > 0 && <HillAscentsSection ascents={ascents} navigation={navigation} />}
      <Slot name="hillDetail.sections" hill={hill} />
      <HillListsSection hill={hill} navigation={navigation} />
      <NeighboursSection hill={hill} navigation={navigation} />
      <HillFactsSection hill={hill} />
    </Screen>
  );
}
