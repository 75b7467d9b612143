// Each has a contrast of at least 3 against a card, and differs in hue from its neighbours.
const SERIES_COLORS = [
  ...['#34D399', '#A78BFA', '#F472B6', '#FBBF24', '#38BDF8', '#A3E635', '#F87171', '#94A3B8'],
  ...['#FB923C', '#2DD4BF', '#818CF8', '#FDE68A', '#E879F9', '#3B82F6', '#D6A77A', '#A5F3FC'],
];

export const getSeriesColor = (index) => SERIES_COLORS[index % SERIES_COLORS.length];
