import { useNavigation } from '@react-navigation/native';
import { LEGAL_PAGES } from '../../account/services/legalPages';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Section from '../../common/components/Section';
import useRuntime from '../../common/hooks/useRuntime';
import ExternalLinkRow from './ExternalLinkRow';

const ICONS_BY_PAGE = { terms: 'document-text-outline', privacy: 'shield-checkmark-outline' };

export default function AboutSection() {
  const navigation = useNavigation();
  const { appVersion, supportEmail } = useRuntime().config;
  return (
    <Section title="About">
      <Card isList>
        <ListRow
          icon="heart-outline"
          title="Credits"
          onPress={() => navigation.navigate('Credits')}
        />
        {LEGAL_PAGES.map(({ id, title }) => (
          <ListRow
            key={id}
            icon={ICONS_BY_PAGE[id]}
            title={title}
            onPress={() => navigation.navigate('Legal', { page: id })}
          />
        ))}
        {Boolean(supportEmail) && (
          <ExternalLinkRow
            icon="mail-outline"
            title="Contact us"
            subtitle={supportEmail}
            url={`mailto:${supportEmail}`}
          />
        )}
        <ListRow icon="information-circle-outline" title={`Version ${appVersion}`} />
      </Card>
    </Section>
  );
}
