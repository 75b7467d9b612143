import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import Icon from '../../common/components/Icon';
import ListRow from '../../common/components/ListRow';
import { colors, spacing } from '../../common/theme';

const EMBLEM_SIZE = 64;

export default function GuideIntro({ hill, suggestions, onAsk }) {
  return (
    <>
      <Column gap={spacing.sm} style={styles.heading}>
        <View style={styles.emblem}>
          <Icon name="compass" size={36} color="link" />
        </View>
        <AppText variant="title" align="center">
          {hill ? `Ask about ${hill.name}` : 'Ask about the hills'}
        </AppText>
        <AppText color="muted" align="center">
          Answers from the hill lists and your own log, with no signal. Nothing you ask leaves this
          phone.
        </AppText>
      </Column>
      <Card isList>
        {suggestions.map(({ icon, question }) => (
          <ListRow key={question} icon={icon} title={question} onPress={() => onAsk(question)} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.gap },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: EMBLEM_SIZE / 2,
    backgroundColor: colors.infoTint,
  },
});
