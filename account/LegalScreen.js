import AppText from '../common/components/AppText';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import Section from '../common/components/Section';
import useRuntime from '../common/hooks/useRuntime';
import { LEGAL_PAGES } from './services/legalPages';

export default function LegalScreen({ route }) {
  const { supportEmail } = useRuntime().config;
  const page = LEGAL_PAGES.find(({ id }) => id === route.params?.page);
  if (!page) {
    return <NotFoundScreen itemName="page" />;
  }
  const contactSections = supportEmail
    ? [{ title: 'Contact', text: `Write to ${supportEmail}.` }]
    : [];
  return (
    <Screen>
      <ScreenHeader title={page.title} />
      {[...page.sections, ...contactSections].map(({ title, text }) => (
        <Section key={title} title={title}>
          <AppText selectable color="muted">
            {text}
          </AppText>
        </Section>
      ))}
    </Screen>
  );
}
