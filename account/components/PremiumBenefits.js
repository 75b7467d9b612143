import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import ListRow from '../../common/components/ListRow';
import { colors, spacing } from '../../common/theme';
import { FREE_LIMITS } from '../services/permissions';

const BENEFITS = [
  {
    icon: 'infinite',
    title: 'Unlimited routes and gear lists',
    subtitle: `The free plan keeps ${FREE_LIMITS.saveRoute} routes and ${FREE_LIMITS.saveGearList} lists`,
  },
  {
    icon: 'swap-vertical',
    title: 'GPX import and export',
    subtitle: 'Old tracks tick their own summits',
  },
  { icon: 'stats-chart', title: 'Deeper analytics', subtitle: 'See how your walking changes' },
  { icon: 'ribbon', title: 'Every milestone award', subtitle: '75% and 100%, on every list' },
];

function PremiumEmblem() {
  return (
    <Svg aria-hidden width={76} height={76} viewBox="0 0 76 76">
      <Circle
        cx={38}
        cy={38}
        r={36}
        fill={colors.warningTint}
        stroke={colors.warning}
        strokeWidth={2}
      />
      <Path d="M14 54l14-19 6 7 9-15 19 27z" fill={colors.warning} />
      <Path d="M42 29V12l12 4.5-10 4V29z" fill={colors.text} />
    </Svg>
  );
}

export default function PremiumBenefits({ title, subtitle }) {
  return (
    <>
      <Column gap={spacing.xs} style={styles.heading}>
        <PremiumEmblem />
        <AppText variant="title" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {subtitle}
        </AppText>
      </Column>
      <Card isList>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
});
