// Usage: node dev/demo-stores/studio/generateLayers.js [IMAGE...]
import {ITEMS} from '../catalog/items.js';
import {getLayerPath} from '../images/layers.js';
import {writeLayerFile} from './engine/layerFile.js';
import {Scene} from './engine/Scene.js';

const knownImages = ITEMS.map(item => item.image);
const requestedImages = process.argv.slice(2);

for (const image of requestedImages.length > 0
  ? requestedImages
  : knownImages) {
  if (!knownImages.includes(image)) {
    throw new Error(
      `IMAGE must be one of ${knownImages.join(', ')}; got "${image}"`,
    );
  }
  const {default: drawItem} = await import(`./drawings/${image}.js`);
  const scene = new Scene();
  drawItem(scene);
  await writeLayerFile(scene, getLayerPath(image));
  console.log(`Wrote ${image}`);
}
