import { routes } from '../../routes/services/collections';

export default { collections: [routes] };
