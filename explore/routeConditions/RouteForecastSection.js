import { useState } from 'react';
import { removeDuplicates } from '../../common/arrays';
import ChipGroup from '../../common/components/ChipGroup';
import ForecastSection from '../../conditions/components/forecast/ForecastSection';
import { getHill } from '../../hills/services/hillTable';

/** The forecast for one of a route's summits, at first its highest. */
export default function RouteForecastSection({ route }) {
  const [selectedId, setSelectedId] = useState(null);
  const hills = removeDuplicates(route.hillIds)
    .map(getHill)
    .filter(Boolean)
    .sort((a, b) => b.heightM - a.heightM);
  if (hills.length === 0) {
    return null;
  }
  const hill = hills.find(({ id }) => id === selectedId) ?? hills[0];
  const options = hills.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ForecastSection hill={hill}>
      <ChipGroup
        isScrollable
        label="Summit"
        options={options}
        value={hill.id}
        onChange={setSelectedId}
      />
    </ForecastSection>
  );
}
