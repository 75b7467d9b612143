/** Opens Record on the Walks tab, from outside any tab's stack. */
export const openRecordScreen = (navigation) =>
  navigation.navigate('WalksTab', { screen: 'Record', initial: false, pop: true });
