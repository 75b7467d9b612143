import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import EmptyState from '../../../common/components/EmptyState';
import LoadingState from '../../../common/components/LoadingState';
import Notice from '../../../common/components/Notice';
import { formatCount, joinNames } from '../../../common/format/text';
import { formatDay } from '../../../conditions/services/forecast/weatherFormatters';
import { getHillList } from '../../../hills/services/hillTable';
import { isFairOrBetter } from '../services/rating';

function ResultNotices({ destinations, errorMessage, retryAction, fairerDate, onSelectDate }) {
  return (
    <>
      <Notice
        icon="cloud-offline-outline"
        message={errorMessage && `${errorMessage} These are the forecasts saved on this phone.`}
        action={retryAction}
      />
      {destinations[0].day.isOutlook && (
        <Notice message="This far ahead is an outlook. Look again nearer the day." />
      )}
      {!destinations.some(isFairOrBetter) && (
        <Notice
          tone="warning"
          message="None of these has a fair day."
          action={
            fairerDate && {
              label: `Try ${formatDay(fairerDate, 'EEEE d MMM')}`,
              onPress: () => onSelectDate(fairerDate),
            }
          }
        />
      )}
    </>
  );
}

/** The status shown between the controls and the results. `search` is the result of useDestinations. */
export default function SearchStatus({ search, distanceLabel, onSelectDate }) {
  const { destinations, hillCount, unrankedCount, isLoading, errorMessage, retryAction } = search;
  const listNames = joinNames(
    search.listIds.map((listId) => getHillList(listId).name),
    3,
  );

  if (hillCount === 0) {
    return (
      <EmptyState
        icon="compass-outline"
        title={`Nothing left within ${distanceLabel}`}
        message={`Your lists are ${listNames}. Look further, or start from somewhere else.`}
      />
    );
  }
  if (isLoading && unrankedCount > 0) {
    return <LoadingState message={`Comparing the weather on ${formatCount(hillCount, 'hill')}…`} />;
  }
  if (destinations.length === 0) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No forecasts for that day"
        message={
          errorMessage ? `${errorMessage} None are saved for these hills.` : 'Try an earlier day.'
        }
      >
        {Boolean(errorMessage) && retryAction && <Button variant="secondary" {...retryAction} />}
      </EmptyState>
    );
  }
  return (
    <>
      <ResultNotices {...search} onSelectDate={onSelectDate} />
      <AppText variant="caption" color="muted">
        {formatCount(hillCount, 'hill')} to do ({listNames}), best weather first.
        {unrankedCount > 0 &&
          ` ${formatCount(unrankedCount, 'has', 'have')} no forecast for that day.`}
        {' Wind is not corrected for height, so expect more on top.'}
      </AppText>
    </>
  );
}
