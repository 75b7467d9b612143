import Card from '../../common/components/Card';
import Screen from '../../common/components/Screen';
import Section from '../../common/components/Section';
import { HILL_DATA_VERSION } from '../../hills/services/hillTable';
import ExternalLinkRow from './ExternalLinkRow';

const CREDITS_BY_SECTION = {
  Hills: [
    {
      title: `The Database of British and Irish Hills v${HILL_DATA_VERSION}`,
      subtitle:
        'Fellmark keeps a selection of its columns and builds the lists from its classifications.',
      url: 'https://www.hill-bagging.co.uk/dobih',
    },
    { title: 'Licence: CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  ],
  Maps: [
    {
      title: '© OpenStreetMap contributors',
      subtitle: 'Paths, ground, coasts and names. Open Database Licence.',
      url: 'https://www.openstreetmap.org/copyright',
    },
    {
      title: '© OpenMapTiles',
      subtitle: 'Tile schema. CC BY 4.0.',
      url: 'https://openmaptiles.org',
    },
    {
      title: 'GeoNames',
      subtitle: 'Towns on the overview map and in the guide. CC BY 4.0.',
      url: 'https://www.geonames.org',
    },
    {
      title: 'Natural Earth',
      subtitle: 'Counties. Public domain.',
      url: 'https://www.naturalearthdata.com',
    },
    {
      title: 'Noto Sans',
      subtitle: 'Map lettering. SIL Open Font Licence.',
      url: 'https://openfontlicense.org',
    },
  ],
  Heights: [
    {
      title: 'OS Terrain 50',
      subtitle:
        'Contains OS data © Crown copyright and database right 2013. Open Government Licence.',
      url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/',
    },
    {
      title: 'Sonny’s LiDAR terrain models',
      subtitle: 'CC BY 4.0.',
      url: 'https://sonny.4lima.de',
    },
    {
      title: 'EU-DEM',
      subtitle:
        'Produced using Copernicus data and information funded by the European Union - EU-DEM layers (modified).',
      url: 'https://land.copernicus.eu',
    },
  ],
  Weather: [
    {
      title: 'Weather data by Open-Meteo.com',
      subtitle: 'CC BY 4.0. Met Office data is CC BY-SA 4.0.',
      url: 'https://open-meteo.com',
    },
  ],
  Guide: [
    {
      title: 'SUBTLEXus',
      subtitle: 'English word frequencies, by Brysbaert and New.',
      url: 'https://www.ugent.be/pp/experimentele-psychologie/en/research/documents/subtlexus',
    },
  ],
  Software: [
    { title: 'MapLibre', subtitle: 'Draws the map. BSD licence.', url: 'https://maplibre.org' },
    { title: 'Ionicons', subtitle: 'The icons. MIT licence.', url: 'https://ionic.io/ionicons' },
  ],
};

export default function CreditsScreen() {
  return (
    <Screen>
      {Object.entries(CREDITS_BY_SECTION).map(([title, credits]) => (
        <Section key={title} title={title}>
          <Card isList>
            {credits.map((credit) => (
              <ExternalLinkRow key={credit.title} {...credit} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
