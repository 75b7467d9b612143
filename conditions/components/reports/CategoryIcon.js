import { StyleSheet, View } from 'react-native';
import Icon from '../../../common/components/Icon';
import { CATEGORY_STYLES } from './categoryStyles';

export default function CategoryIcon({ category }) {
  const { icon, color } = CATEGORY_STYLES[category];
  return (
    <View style={[styles.disc, { backgroundColor: color }]}>
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
});
