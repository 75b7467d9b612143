import { useState } from 'react';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import ChipGroup from '../../../common/components/ChipGroup';
import Column from '../../../common/components/Column';
import LoadingState from '../../../common/components/LoadingState';
import Row from '../../../common/components/Row';
import VirtualList from '../../../common/components/VirtualList';
import { MINUTE_MS } from '../../../common/format/dates';
import useFormatters from '../../../common/hooks/useFormatters';
import useNow from '../../../common/hooks/useNow';
import usePreference from '../../../common/hooks/usePreference';
import ForecastCredit from '../../../conditions/components/forecast/ForecastCredit';
import { formatDay } from '../../../conditions/services/forecast/weatherFormatters';
import useDestinations from '../hooks/useDestinations';
import {
  distanceIndexPreference,
  getDayOptions,
  listDistanceOptions,
} from '../services/searchOptions';
import DestinationCard from './DestinationCard';
import SearchStatus from './SearchStatus';

export default function DestinationList({ origin, originName, initialDate, onChangeOrigin }) {
  const { units } = useFormatters();
  const now = useNow({ intervalMs: MINUTE_MS });
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [distanceIndex, setDistanceIndex] = usePreference({ preference: distanceIndexPreference });

  const { options: dayOptions, defaultDate } = getDayOptions(origin, now);
  const dates = dayOptions.map(({ value }) => value);
  const date = dates.includes(chosenDate) ? chosenDate : defaultDate;
  const distanceOptions = listDistanceOptions(units.distance);
  const distance = distanceOptions[distanceIndex];
  const search = useDestinations({ origin, maxDistanceM: distance.distanceM, date, dates, now });

  const header = (
    <Column>
      <Column gap={0}>
        <ChipGroup
          isScrollable
          label="Day"
          options={dayOptions}
          value={date}
          onChange={setChosenDate}
        />
        <ChipGroup
          isScrollable
          label="Distance"
          options={distanceOptions}
          value={distanceIndex}
          onChange={setDistanceIndex}
        />
        <Row>
          <Column fill gap={0}>
            <AppText variant="strong">{formatDay(date, 'EEEE d MMMM')}</AppText>
            <AppText>
              Within {distance.label} of {originName}
            </AppText>
          </Column>
          <Button
            variant="link"
            label="Change"
            aria-label="Change where you start"
            onPress={onChangeOrigin}
          />
        </Row>
      </Column>
      {search.isFindingHills ? (
        <LoadingState message="Finding your remaining hills…" />
      ) : (
        <SearchStatus search={search} distanceLabel={distance.label} onSelectDate={setChosenDate} />
      )}
    </Column>
  );

  return (
    <VirtualList
      data={search.destinations}
      ListHeaderComponent={header}
      ListFooterComponent={search.destinations.length > 0 ? <ForecastCredit /> : null}
      renderItem={({ item, index }) => (
        <DestinationCard
          destination={item}
          rank={index + 1}
          origin={origin}
          now={now}
          showsAge={Boolean(search.errorMessage)}
        />
      )}
    />
  );
}
