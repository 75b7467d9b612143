import { readLighterPackFile } from '../../gear/services/lighterPack';
import { getGearWeights } from '../../gear/services/weights';
import { openPickedFile, printJson } from './io';

export default {
  async gear([filePath]) {
    const { items } = await readLighterPackFile(await openPickedFile(filePath));
    const { totalG, baseG, wornG, consumableG } = getGearWeights(items);
    printJson({ itemCount: items.length, totalG, baseG, wornG, consumableG, items });
  },
};
