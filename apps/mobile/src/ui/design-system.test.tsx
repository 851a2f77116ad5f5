import { explainKua } from '@fsf/lore/kua-reasons';
import { fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { Keyboard, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from './button';
import { DateField } from './date-field';
import { FormSheet } from './form-sheet';
import { Reading } from './reading';
import { SelectField } from './select-field';
import { Sheet } from './sheet';
import { SwitchRow } from './switch-row';
import { Text } from './text';
import { TimeField } from './time-field';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function renderComponent(element: ReactElement) {
  render(<SafeAreaProvider initialMetrics={METRICS}>{element}</SafeAreaProvider>);
  return userEvent.setup();
}

beforeEach(() => jest.useFakeTimers());

describe('DateField', () => {
  function ControlledDateField() {
    const [date, setDate] = useState('');
    return (
      <>
        <DateField label="Born" value={date} onChange={setDate} />
        <Text>Value: {date}</Text>
        <Button label="Set date" onPress={() => setDate('2001-12-05')} />
      </>
    );
  }

  test('yields YYYY-MM-DD when the month is picked first', async () => {
    const user = renderComponent(<ControlledDateField />);

    await user.press(screen.getByRole('button', { name: 'Born, month' }));
    await user.press(screen.getByRole('radio', { name: 'September' }));
    await user.type(screen.getByLabelText('Born, day'), '3');
    await user.type(screen.getByLabelText('Born, year'), '1986');

    expect(screen.getByText('Value: 1986-09-03')).toBeOnTheScreen();
  });

  test.each(['03', '45'])('keeps the day "%s" as typed', async (day) => {
    const user = renderComponent(<ControlledDateField />);

    await user.type(screen.getByLabelText('Born, day'), day);

    expect(screen.getByLabelText('Born, day')).toHaveDisplayValue(day);
  });

  test('shows a value that the parent sets', async () => {
    const user = renderComponent(<ControlledDateField />);
    await user.type(screen.getByLabelText('Born, day'), '17');

    await user.press(screen.getByRole('button', { name: 'Set date' }));

    expect(screen.getByLabelText('Born, day')).toHaveDisplayValue('5');
    expect(screen.getByRole('button', { name: 'Born, month: December' })).toBeOnTheScreen();
  });
});

describe('TimeField', () => {
  test('pads the hour and the minute', async () => {
    const onChange = jest.fn();
    const user = renderComponent(<TimeField label="Time" value={undefined} onChange={onChange} />);

    await user.type(screen.getByLabelText('Time, hour'), '7');
    await user.type(screen.getByLabelText('Time, minute'), '5');

    expect(onChange).toHaveBeenLastCalledWith('07:05');
  });

  test('yields undefined once both parts are cleared', async () => {
    const onChange = jest.fn();
    const user = renderComponent(<TimeField label="Time" value="20:00" onChange={onChange} />);

    await user.clear(screen.getByLabelText('Time, hour'));
    await user.clear(screen.getByLabelText('Time, minute'));

    expect(onChange).toHaveBeenLastCalledWith(undefined);
  });
});

test('SelectField matches a query without its accents', async () => {
  const options = [
    { value: 'CI', label: 'Côte d’Ivoire' },
    { value: 'FR', label: 'France' },
  ];
  const onChange = jest.fn();
  const user = renderComponent(
    <SelectField label="Country" options={options} value={undefined} onChange={onChange} />,
  );

  await user.press(screen.getByRole('button', { name: 'Country' }));
  await user.type(screen.getByLabelText('Search'), 'COTE');

  expect(screen.queryByText('France')).not.toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Côte d’Ivoire' }));
  expect(onChange).toHaveBeenCalledWith('CI');
});

test('FormSheet asks before it discards changes', async () => {
  const onClose = jest.fn();
  const user = renderComponent(
    <FormSheet
      title="Edit"
      isDirty
      isSaving={false}
      hasSaveFailed={false}
      onSave={jest.fn()}
      onClose={onClose}
    >
      <Text>Fields</Text>
    </FormSheet>,
  );

  await user.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).not.toHaveBeenCalled();

  await user.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a busy Button ignores presses', async () => {
  const onPress = jest.fn();
  const user = renderComponent(<Button label="Save" isBusy onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a Reading leads through its explanation to the glossary', async () => {
  const user = renderComponent(<Reading why={explainKua(1985, 'male')}>Face west.</Reading>);

  await user.press(screen.getByRole('link', { name: 'Why Kua 6?' }));
  await user.press(screen.getByRole('button', { name: 'Chinese year' }));

  expect(screen.getByText(/the year begins with spring/)).toBeOnTheScreen();
});

test('SwitchRow names the switch with the prop that the native view reads', () => {
  renderComponent(<SwitchRow label="Daily reminder" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('Daily reminder')).toHaveProp(
    'accessibilityLabel',
    'Daily reminder',
  );
});

describe('a sheet that opens over another', () => {
  function SheetWithPrompt() {
    const [isSheetOpen, setIsSheetOpen] = useState(true);
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    return (
      <>
        <Sheet isOpen={isSheetOpen} title="Correction" onClose={jest.fn()}>
          <Button label="Submit" onPress={() => setIsPromptOpen(true)} />
          <Button label="Cancel" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
        {isPromptOpen && (
          <Sheet isOpen title="Consent" onClose={() => setIsPromptOpen(false)}>
            <Button label="Agree" onPress={() => setIsPromptOpen(false)} />
          </Sheet>
        )}
      </>
    );
  }

  async function openPrompt() {
    const user = renderComponent(<SheetWithPrompt />);
    await user.press(screen.getByRole('button', { name: 'Submit' }));
    return user;
  }

  test('shares its native modal', async () => {
    await openPrompt();

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Consent')).toBeOnTheScreen();
  });

  test('hides the lower sheet from screen readers', async () => {
    await openPrompt();

    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });

  test('dismisses the keyboard of the lower sheet', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openPrompt();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('is the one that the back button closes', async () => {
    await openPrompt();

    fireEvent(screen.getByLabelText('Correction'), 'requestClose');

    expect(await screen.findByRole('button', { name: 'Submit' })).toBeOnTheScreen();
    expect(screen.queryByText('Consent')).toBeNull();
  });

  test('leaves the outer modal open when it unmounts', async () => {
    const user = await openPrompt();

    await user.press(screen.getByRole('button', { name: 'Agree' }));

    expect(screen.queryByText('Consent')).toBeNull();
    expect(screen.getByLabelText('Correction')).toBeOnTheScreen();
  });

  test('keeps its content when the outer modal closes', async () => {
    const user = await openPrompt();

    await user.press(screen.getByText('Cancel', { includeHiddenElements: true }));

    expect(screen.getByLabelText('Consent')).toBeOnTheScreen();
  });
});

test('the top sheet of three stays in the native modal when the middle one closes', () => {
  const createSheets = (titles: string[]) => (
    <SafeAreaProvider initialMetrics={METRICS}>
      {titles.map((title) => (
        <Sheet key={title} isOpen title={title} onClose={jest.fn()}>
          <Text>Content</Text>
        </Sheet>
      ))}
    </SafeAreaProvider>
  );
  render(createSheets(['Bottom']));
  screen.rerender(createSheets(['Bottom', 'Middle']));
  screen.rerender(createSheets(['Bottom', 'Middle', 'Top']));

  screen.rerender(createSheets(['Bottom', 'Top']));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Top')).toBeOnTheScreen();
});
