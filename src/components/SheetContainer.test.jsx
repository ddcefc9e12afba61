import {render, screen} from '@testing-library/react-native';

import SheetContainer from './SheetContainer';
import {SheetCountContext} from './SheetCountContext';

test('is a modal view for VoiceOver', () => {
  render(
    <SheetCountContext value={jest.fn()}>
      <SheetContainer />
    </SheetCountContext>,
  );

  expect(screen.root).toHaveProp('accessibilityViewIsModal', true);
});
