import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import Row from '../../common/components/Row';
import Touchable from '../../common/components/Touchable';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../common/theme';

const COLLAPSED_COUNT = 3;

/** `idParam` is the screen's parameter that takes the citation's id. */
const TARGETS_BY_TYPE = {
  hill: { icon: 'triangle-outline', screen: 'HillDetail', idParam: 'hillId' },
  forecast: { icon: 'partly-sunny-outline', screen: 'HillDetail', idParam: 'hillId' },
  list: { icon: 'list-outline', screen: 'ListDetail', idParam: 'listId' },
  walk: { icon: 'footsteps-outline', screen: 'WalkDetail', idParam: 'walkId' },
  route: { icon: 'trail-sign-outline', screen: 'RouteDetail', idParam: 'routeId' },
  report: { icon: 'warning-outline', screen: 'ReportDetail', idParam: 'reportId' },
  gearList: { icon: 'bag-outline', screen: 'GearList', idParam: 'gearListId' },
  planner: { icon: 'add-circle-outline', screen: 'Planner', idParam: 'hillId' },
  achievements: { icon: 'trophy-outline', screen: 'Achievements' },
  emergency: { icon: 'call-outline', screen: 'Emergency' },
  gearLists: { icon: 'bag-outline', screen: 'GearLists' },
  logbook: { icon: 'book-outline', screen: 'Logbook' },
  logImport: { icon: 'download-outline', screen: 'LogImport' },
  regions: { icon: 'map-outline', screen: 'Regions' },
  walkFinder: { icon: 'map-outline', screen: 'WalkFinder' },
  whereToGo: { icon: 'partly-sunny-outline', screen: 'WhereToGo' },
};

function LinkChip({ icon, label, ...touchableProps }) {
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <Row gap={6} style={styles.chip}>
        <Icon name={icon} size={16} color="link" />
        <AppText variant="label" color="link" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

export default function CitationChips({ citations }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(citations.length <= COLLAPSED_COUNT + 1);

  function openCitation({ type, id, params }) {
    const { screen, idParam } = TARGETS_BY_TYPE[type];
    navigation.push(screen, id ? { [idParam]: id } : params);
  }

  return (
    <Row wrap style={styles.row}>
      {(isExpanded ? citations : citations.slice(0, COLLAPSED_COUNT)).map((citation) => (
        <LinkChip
          key={citation.type + citation.id}
          role="link"
          icon={TARGETS_BY_TYPE[citation.type].icon}
          label={citation.label}
          onPress={() => openCitation(citation)}
        />
      ))}
      {!isExpanded && (
        <LinkChip
          icon="chevron-down"
          label={`${citations.length - COLLAPSED_COUNT} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, marginTop: -spacing.xs, marginBottom: -spacing.sm },
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 7,
    borderRadius: radii.chip,
    backgroundColor: colors.infoTint,
  },
  label: { flexShrink: 1 },
});
