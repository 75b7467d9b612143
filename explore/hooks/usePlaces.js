import { useEffect, useState } from 'react';
import useRuntime from '../../common/hooks/useRuntime';
import useInstalledPacks from '../../map/hooks/useInstalledPacks';
import { PLACES_FILE_NAME } from '../../map/services/packManifest';
import { getPackDirectory } from '../../map/services/packStore';
import { decodePlaces } from '../../map/services/places';

async function readPlaces({ drivers, services }, packs) {
  const directories = [...packs.map(getPackDirectory), await services.baseMap.prepare()];
  const texts = await Promise.all(
    directories.map((directory) => drivers.files.readText(`${directory}/${PLACES_FILE_NAME}`)),
  );
  return texts.flatMap(decodePlaces);
}

/** The named places in the installed packs and the overview. */
export default function usePlaces() {
  const runtime = useRuntime();
  const packs = useInstalledPacks();
  const [places, setPlaces] = useState([]);
  useEffect(() => {
    readPlaces(runtime, packs).then(setPlaces, runtime.reportError);
  }, [runtime, packs]);
  return places;
}
