import { useMemo } from 'react';
import ElevationProfile from '../../common/components/ElevationProfile';
import { findNearestSample } from '../../common/geo/profile';
import { getHill } from '../../hills/services/hillTable';

function buildMarks(profile, summits) {
  return summits.map(({ hillId }) => {
    const hill = getHill(hillId);
    const distanceM = findNearestSample(profile, hill)?.distanceM;
    return { id: hillId, label: hill.name, distanceM, isBagged: true };
  });
}

export default function WalkProfile({ profile, summits, ...chartProps }) {
  const marks = useMemo(() => buildMarks(profile, summits), [profile, summits]);
  return <ElevationProfile profile={profile} marks={marks} {...chartProps} />;
}
