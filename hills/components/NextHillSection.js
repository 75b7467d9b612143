import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import LoadingState from '../../common/components/LoadingState';
import Notice from '../../common/components/Notice';
import Section from '../../common/components/Section';
import SegmentedControl from '../../common/components/SegmentedControl';
import useCurrentPosition from '../../common/hooks/useCurrentPosition';
import useFormatters from '../../common/hooks/useFormatters';
import useRuntime from '../../common/hooks/useRuntime';
import useSlicedMemo from '../../common/hooks/useSlicedMemo';
import useMainListIds from '../hooks/useMainListIds';
import useProgress from '../hooks/useProgress';
import { suggestNextHillsInSteps } from '../services/nextHill';
import HillRow from './HillRow';

const MODES = [
  { value: 'suggested', label: 'Suggested' },
  { value: 'nearest', label: 'Nearest to me' },
];
const EXPLANATIONS = {
  starter: 'Popular first hills on your lists.',
  history: 'Still to do, and closest to your last ten summits.',
  position: 'Still to do, as the crow flies from where you are.',
};

function Suggestions({ origin }) {
  const navigation = useNavigation();
  const { database } = useRuntime();
  const { formatDistance } = useFormatters();
  const progress = useProgress();
  const listIds = useMainListIds();
  const { value: result } = useSlicedMemo({
    createSteps: useCallback(
      () => suggestNextHillsInSteps({ database, progress, origin, listIds }),
      [database, progress, origin, listIds],
    ),
  });

  if (!result) {
    return <LoadingState message="Choosing your next hill…" />;
  }
  const { basis, suggestions } = result;
  if (suggestions.length === 0) {
    return (
      <Notice
        tone="success"
        message="You have climbed every hill on your lists. Follow another list to keep going."
      />
    );
  }
  return (
    <>
      <Card isList>
        {suggestions.map(({ hill, distanceM }) => (
          <HillRow
            key={hill.id}
            hill={hill}
            detail={basis === 'position' && `${formatDistance(distanceM)} away`}
            onPress={() => navigation.push('HillDetail', { hillId: hill.id })}
          />
        ))}
      </Card>
      <AppText variant="caption" color="muted">
        {EXPLANATIONS[basis]}
      </AppText>
    </>
  );
}

export default function NextHillSection() {
  const [mode, setMode] = useState('suggested');
  const { position, locate, errorMessage } = useCurrentPosition({ showsErrorInline: true });

  function selectMode(selectedMode) {
    setMode(selectedMode);
    if (selectedMode === 'nearest') {
      locate();
    }
  }

  function renderNearest() {
    if (errorMessage) {
      return (
        <Notice
          tone="warning"
          message={errorMessage}
          action={{ label: 'Try again', onPress: locate }}
        />
      );
    }
    return position ? (
      <Suggestions origin={position} />
    ) : (
      <LoadingState message="Finding where you are…" />
    );
  }

  return (
    <Section title="Your next hill">
      <SegmentedControl label="Suggest by" options={MODES} value={mode} onChange={selectMode} />
      {mode === 'nearest' ? renderNearest() : <Suggestions />}
    </Section>
  );
}
