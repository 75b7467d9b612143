import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import Section from '../../common/components/Section';
import { formatCount } from '../../common/format/text';
import HillRow from '../../hills/components/HillRow';
import useProgress from '../../hills/hooks/useProgress';

const NEW_LABEL = (
  <AppText variant="label" color="warning">
    New
  </AppText>
);

export default function RouteSummitsSection({ summits, otherTops }) {
  const navigation = useNavigation();
  const { isBagged } = useProgress();
  const [showsOtherTops, setShowsOtherTops] = useState(false);
  if (summits.length === 0) {
    return null;
  }
  return (
    <Section title="Summits">
      <Card isList>
        {(showsOtherTops ? [...summits, ...otherTops] : summits).map((hill) => (
          <HillRow
            key={hill.id}
            hill={hill}
            showsArea={false}
            trailing={isBagged(hill.id) ? undefined : NEW_LABEL}
            onPress={() => navigation.push('HillDetail', { hillId: hill.id })}
          />
        ))}
        {otherTops.length > 0 && !showsOtherTops && (
          <Button
            variant="link"
            label={`Show ${formatCount(otherTops.length, 'top')} on other lists`}
            onPress={() => setShowsOtherTops(true)}
          />
        )}
      </Card>
    </Section>
  );
}
