import AppText from '../common/components/AppText';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import Section from '../common/components/Section';
import useRuntime from '../common/hooks/useRuntime';
import { getLegalPage } from './services/legalPages';

export default function LegalScreen({ route }) {
  const { supportEmail } = useRuntime().config;
  const page = getLegalPage(route.params?.page, supportEmail);
  if (!page) {
    return <NotFoundScreen itemName="page" />;
  }
  return (
    <Screen>
      <ScreenHeader title={page.title} />
      {page.sections.map(({ title, text }) => (
        <Section key={title} title={title}>
          <AppText selectable color="muted">
            {text}
          </AppText>
        </Section>
      ))}
    </Screen>
  );
}
