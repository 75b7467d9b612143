import { walks } from '../../walks/services/collections';

export default { collections: [walks] };
