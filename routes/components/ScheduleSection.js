import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useMemo } from 'react';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import Section from '../../common/components/Section';
import { formatClockTime } from '../../common/format/dates';
import { joinNames } from '../../common/format/text';
import { formatDuration } from '../../common/format/units';
import usePaceFactor from '../hooks/usePaceFactor';
import useStartTime from '../hooks/useStartTime';
import { splitIntoDays } from '../services/routeSummary';
import { getSchedule } from '../services/schedule';
import DaylightBar from './DaylightBar';
import RouteFigures from './RouteFigures';
import StartTimeField from './StartTimeField';

function DayHeading({ day, startAt, summits }) {
  const names = summits.filter(({ id }) => day.hillIds.includes(id)).map(({ name }) => name);
  return (
    <>
      <AppText variant="label" color="link">
        Day {day.dayNumber} · {format(startAt, 'EEEE d MMMM')}
      </AppText>
      <RouteFigures figures={day} />
      {names.length > 0 && <AppText color="muted">{joinNames(names)}</AppText>}
    </>
  );
}

function DayFinish({ day, point, startAt, paceFactor }) {
  const minutes = Math.round(day.estMinutes * (paceFactor ?? 1));
  const schedule = getSchedule({ point, startAt, minutes });
  const isKnown = day.ascentM !== null;
  return (
    <>
      <Column gap={2}>
        <AppText variant="strong" color={isKnown ? schedule.tone : 'text'}>
          {isKnown
            ? `Finish at ${formatClockTime(schedule.finishAt)}, ${schedule.marginText}`
            : `Finish some time after ${formatClockTime(schedule.finishAt)}`}
        </AppText>
        <AppText variant="caption" color="muted">
          {paceFactor
            ? `${formatDuration(minutes * 60)} at your pace, going by your recorded walks.`
            : 'Walking time only, so allow for stops.'}
        </AppText>
      </Column>
      <DaylightBar schedule={schedule} />
    </>
  );
}

/** The finish against sunset and, on a multi-day route, the figures of each day. */
export default function ScheduleSection({ route, points, summits }) {
  const { startAt } = useStartTime();
  const paceFactor = usePaceFactor();
  const days = useMemo(() => splitIntoDays(route, points), [route, points]);
  return (
    <Section title={days.length > 1 ? 'Day by day' : 'Daylight'}>
      <StartTimeField />
      {days.map((day, index) => {
        const dayStartAt = addDays(startAt, index).getTime();
        return (
          <Card key={day.dayNumber}>
            {days.length > 1 && <DayHeading day={day} startAt={dayStartAt} summits={summits} />}
            <DayFinish day={day} point={points[0]} startAt={dayStartAt} paceFactor={paceFactor} />
          </Card>
        );
      })}
    </Section>
  );
}
