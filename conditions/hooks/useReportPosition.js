import { useEffect, useEffectEvent, useState } from 'react';
import usePointPickerBridge from '../../bridges/usePointPickerBridge';
import { getDistanceM } from '../../common/geo/distance';
import useCurrentPosition from '../../common/hooks/useCurrentPosition';
import useRuntime from '../../common/hooks/useRuntime';
import { HILL_REPORT_RADIUS_M } from '../services/reports/reportQueries';

// A walker who reports on a hill from home must not publish where they live.
function selectPosition({ chosenPoint, position, hill }) {
  if (chosenPoint) {
    return { point: chosenPoint, source: 'chosen' };
  }
  if (position && (!hill || getDistanceM(position, hill) <= HILL_REPORT_RADIUS_M)) {
    return { point: position, source: 'gps' };
  }
  return hill ? { point: hill, source: 'summit' } : { point: null, source: null };
}

/** Where a new report's pin is: the chosen point, else the GPS fix, else the hill's summit. */
export default function useReportPosition({ hillId, point: initialPoint }) {
  const { hillLookup } = useRuntime().services;
  const { pickPoint } = usePointPickerBridge();
  const { position, locate, errorMessage } = useCurrentPosition({ showsErrorInline: true });
  const [chosenPoint, setChosenPoint] = useState(initialPoint);
  const hill = hillId ? hillLookup.getHill(hillId) : null;
  const { point, source } = selectPosition({ chosenPoint, position, hill });

  const locateUnlessChosen = useEffectEvent(() => chosenPoint || locate());
  useEffect(() => {
    locateUnlessChosen();
  }, []);

  const nearestHill = source === 'summit' ? hill : point && hillLookup.findNearestHill(point);
  return {
    location: point && { lat: point.lat, lon: point.lon, hillId: nearestHill?.id ?? null },
    source,
    locationErrorMessage: errorMessage,
    async movePin() {
      const pickedPoint = await pickPoint({
        title: 'Where is it?',
        point: point ? { lat: point.lat, lon: point.lon } : undefined,
      });
      if (pickedPoint) {
        setChosenPoint(pickedPoint);
      }
    },
  };
}
