import { useScreenRequest } from './useScreenRequest';

export default function useHillPickerBridge() {
  const request = useScreenRequest({ screenName: 'HillPicker' });
  return {
    /** Resolves to the chosen hill ids, or to null if the walker went back. */
    pickHills: ({ selectedIds = [] } = {}) => request({ selectedIds, allowsMultiple: true }),
    /** Resolves to one hill id, or to null. */
    pickHill: async ({ query = '' } = {}) => (await request({ query }))?.[0] ?? null,
  };
}
