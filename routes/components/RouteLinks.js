// The tiles, buttons and chips that other features' screens show through their slots.
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import ActionTile from '../../common/components/ActionTile';
import Chip from '../../common/components/Chip';
import useProgress from '../../hills/hooks/useProgress';
import MapButton from '../../map/components/MapButton';
import { groundToggled } from '../routesSlice';

// Further out, the centre of the map says nothing about where the walker wants to go.
const MIN_LOCAL_ZOOM = 8;

function ScreenLink({ Component = ActionTile, screenName, params, ...buttonProps }) {
  const navigation = useNavigation();
  return <Component {...buttonProps} onPress={() => navigation.push(screenName, params)} />;
}

function PlanningLinks({ plannerLabel, params }) {
  return (
    <>
      <ScreenLink
        icon="trail-sign-outline"
        label={plannerLabel}
        screenName="Planner"
        params={params}
      />
      <ScreenLink
        icon="analytics-outline"
        label="Find walks"
        screenName="WalkFinder"
        params={params}
      />
    </>
  );
}

export function HillRouteLinks({ hill }) {
  return <PlanningLinks plannerLabel="Plan route here" params={{ hillId: hill.id }} />;
}

export function PointRouteLinks({ point: { lat, lon } }) {
  return <PlanningLinks plannerLabel="Start a route" params={{ point: { lat, lon } }} />;
}

export function PlanRestLink({ list }) {
  const { percentage } = useProgress().getListProgress(list.id);
  return (
    percentage < 100 && (
      <ScreenLink
        icon="calendar-outline"
        label="Plan the rest"
        screenName="RoundPlanner"
        params={{ listId: list.id }}
      />
    )
  );
}

export function PlanRouteControl({ center, camera }) {
  return (
    <ScreenLink
      Component={MapButton}
      showsLabel
      icon="trail-sign"
      label="Plan a route"
      screenName="Planner"
      params={{ center, zoom: camera?.zoom }}
    />
  );
}

export function SavedRoutesLink(linkProps) {
  return <ScreenLink icon="trail-sign-outline" label="Routes" screenName="Routes" {...linkProps} />;
}

export function GroundChip() {
  const dispatch = useDispatch();
  const isGroundShown = useSelector((state) => state.routes.isGroundShown);
  return (
    <Chip
      isOverMap
      icon="layers-outline"
      label="Ground"
      isSelected={isGroundShown}
      onPress={() => dispatch(groundToggled())}
    />
  );
}

export function RouteMapChips({ camera }) {
  return (
    <>
      <SavedRoutesLink Component={Chip} isOverMap />
      <ScreenLink
        Component={Chip}
        isOverMap
        icon="analytics-outline"
        label="Find walks"
        screenName="WalkFinder"
        params={camera?.zoom >= MIN_LOCAL_ZOOM ? { point: camera.center } : undefined}
      />
    </>
  );
}
