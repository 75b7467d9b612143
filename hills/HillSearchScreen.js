import { useState } from 'react';
import Screen from '../common/components/Screen';
import HillRow from './components/HillRow';
import HillSearchList from './components/HillSearchList';

export default function HillSearchScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const renderHill = (hill) => (
    <HillRow hill={hill} onPress={() => navigation.push('HillDetail', { hillId: hill.id })} />
  );
  return (
    <Screen isScrollable={false}>
      <HillSearchList query={query} onChangeQuery={setQuery} renderHill={renderHill} />
    </Screen>
  );
}
