import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import { seedSampleLibrary } from '../sample/seedSampleLibrary';
import { addAccessibilityStandIns } from './addAccessibilityStandIns';
import { createPreviewServices } from './createPreviewServices';
import { createSampleIcon } from './createSampleIcon';
import { loadFonts } from './loadFonts';
import { simulateTextScale } from './simulateTextScale';

async function startPreview() {
  const parameters = new URLSearchParams(location.search);
  const sampleCount = Number(parameters.get('sample') ?? 0);
  if (!Number.isInteger(sampleCount) || sampleCount < 0) {
    throw new Error(`sample=${parameters.get('sample')} is not a count`);
  }
  document.body.classList.toggle('phone-insets', parameters.has('insets'));
  if (parameters.has('textScale')) {
    const textScale = Number(parameters.get('textScale'));
    if (!(textScale > 0)) {
      throw new Error(
        `textScale=${parameters.get('textScale')} is not a positive number`,
      );
    }
    simulateTextScale(textScale);
  }

  const libraryName = sampleCount > 0 ? `sample-${sampleCount}` : 'library';
  const services = await createPreviewServices(
    libraryName,
    parameters.has('mac'),
  );
  const seededKey = `${libraryName}/isSeeded`;
  if (sampleCount > 0 && !localStorage.getItem(seededKey)) {
    await seedSampleLibrary(services, sampleCount, createSampleIcon);
    localStorage.setItem(seededKey, 'true');
  }

  await loadFonts();
  addAccessibilityStandIns();
  Object.assign(window, { keyfolioServices: services });
  AppRegistry.registerComponent('Keyfolio', () => App);
  AppRegistry.runApplication('Keyfolio', {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });
}

startPreview().catch(error => {
  console.error(error);
  document.body.textContent = `The preview did not start: ${error.message}`;
});
