import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { confirm } from '@/services/confirm';
import { reportCrash } from '@/services/crash/reportCrash';
import { showToast } from '@/services/toasts';
import { BREED_CHOICES } from '@/utils/choiceGroups';
import { ConfirmHost } from './ConfirmHost';
import { SelectField } from './SelectField';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

jest.mock('@/services/crash/reportCrash');
afterEach(() => jest.restoreAllMocks());

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

function BreedField() {
  const [breed, setBreed] = useState(null);
  return <SelectField label="Breed" choices={BREED_CHOICES} value={breed} onChange={setBreed} />;
}

test('a select field finds a choice by its nickname, and closes on choosing it', () => {
  render(<BreedField />);
  press('Breed: Choose');
  fireEvent.changeText(screen.getByLabelText('Search breed'), 'connie');
  press('Connemara', 'radio');
  expect(screen.getByRole('button', { name: 'Breed: Connemara' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search breed')).toBeNull();
});

test('the back button closes a sheet and goes no further', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  render(<BreedField />);
  press('Breed: Choose');
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByLabelText('Search breed')).toBeNull();
});

test('a second question declines the first, and resolves to its own answer', async () => {
  render(<ConfirmHost />);
  const answers = [];
  act(() => {
    for (const title of ['Delete Fern?', 'Delete Rusty?']) answers.push(confirm({ title, confirmLabel: 'Delete' }));
  });
  press('Delete');
  expect(await Promise.all(answers)).toEqual([false, true]);
  expect(screen.queryByText('Delete Rusty?')).toBeNull();
});

test("a toast's action runs and takes the toast away", () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast('Removed Fern', { action: { label: 'Undo', onPress } }));
  press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed Fern')).toBeNull();
});

test('a screen that throws is reported, and can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const failure = new Error('broken');
  let broken = true;
  function Fragile() {
    if (broken) throw failure;
    return <Text>Mended</Text>;
  }
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(reportCrash).toHaveBeenCalledWith(failure);
  broken = false;
  press('Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
