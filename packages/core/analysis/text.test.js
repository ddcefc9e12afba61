import {describeResult} from './text.js';
import {createAnalysisResult} from '../testing/factories.js';

test('explains a measured season by its undertone, depth and contrast', () => {
  expect(describeResult(createAnalysisResult())).toBe(
    'A warm undertone, deep coloring and medium contrast, paired with dark, earthy colors.',
  );
});

test('says that a season opposing the undertone was chosen', () => {
  const result = createAnalysisResult({season: 'autumn', undertone: 'cool'});

  expect(describeResult(result)).toBe(
    'The undertone reads cool, but you chose Autumn and its dark, earthy colors.',
  );
});
