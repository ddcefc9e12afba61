import {selectAnalysisJob} from '@huelark/core/analysis/slice';
import {createJsonResponse} from '@huelark/core/testing/createFakeApi';
import {screen} from '@testing-library/react-native';

import {renderRoute} from '../src/testing/renderRoute';

async function analyzeRefusedPhoto(code) {
  const app = await renderRoute('Analyze');
  app.api.handlers['/analysis'] = () =>
    createJsonResponse({code, message: code}, {status: 422});
  await app.pressByName('Choose photo');
  return app;
}

test.each(['no_face', 'multi_face'])(
  'fails the job with the one-face message for %s',
  async code => {
    const {store} = await analyzeRefusedPhoto(code);

    expect(selectAnalysisJob(store.getState()).status).toBe('failed');
    expect(
      screen.getByText('Use a photo with one clear face.'),
    ).toBeOnTheScreen();
  },
);

test('creates no profile from a photo with no face', async () => {
  const {pressByName, user} = await analyzeRefusedPhoto('no_face');

  await pressByName('Close');
  await user.press(screen.getByText('Profiles'));

  expect(screen.getByText('No saved palettes yet')).toBeOnTheScreen();
});
