import { render, screen } from '@testing-library/react-native';

import { Sheet } from './Sheet';
import { SheetUnderlay } from './SheetUnderlay';
import { Text } from './Text';

function CoveredScreen({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <>
      <SheetUnderlay>
        <Text>Today</Text>
      </SheetUnderlay>
      {isSheetOpen && (
        <Sheet onClose={jest.fn()}>
          <Text>Log Monday</Text>
        </Sheet>
      )}
    </>
  );
}

test('an open sheet hides the screen from screen readers', () => {
  render(<CoveredScreen isSheetOpen />);

  expect(screen.queryByText('Today')).toBeNull();
});

test('closing the sheet returns the screen to screen readers', () => {
  render(<CoveredScreen isSheetOpen />);

  screen.rerender(<CoveredScreen isSheetOpen={false} />);

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
