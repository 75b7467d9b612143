import IconButton from '../../common/components/IconButton';
import useRuntime from '../../common/hooks/useRuntime';
import { REGION_ACTIONS } from '../services/regionText';
import MapButton from './MapButton';

/** Downloads, pauses, resumes, retries or updates a region, by its status. */
export default function RegionActionButton({ region, isOverMap }) {
  const { regionDownloads } = useRuntime().services;
  const { verb, icon, method } = REGION_ACTIONS[region.status];
  const buttonProps = {
    icon,
    label: `${verb} ${region.name}`,
    onPress: () => regionDownloads[method](region.id),
  };
  return isOverMap ? (
    <MapButton isActive {...buttonProps} />
  ) : (
    <IconButton color="link" {...buttonProps} />
  );
}
