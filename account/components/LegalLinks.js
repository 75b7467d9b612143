import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../common/components/Button';
import Row from '../../common/components/Row';
import { LEGAL_PAGES } from '../services/legalPages';

export default function LegalLinks() {
  const navigation = useNavigation();
  return (
    <Row wrap style={styles.links}>
      {LEGAL_PAGES.map(({ id, title }) => (
        <Button
          key={id}
          variant="link"
          label={title}
          onPress={() => navigation.navigate('Legal', { page: id })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
