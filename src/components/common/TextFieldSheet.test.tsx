import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { advanceTime, renderComponent } from '../../../jest/render';
import { Button, TextFieldSheet } from '.';

function ListName() {
  const [name, setName] = useState('Gravel');
  const [isOpen, setIsOpen] = useState(false);

  function saveName(newName) {
    setName(newName);
    setIsOpen(false);
  }

  return (
    <>
      <Button label={`Rename [${name}]`} onPress={() => setIsOpen(true)} />
      <TextFieldSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Rename list"
        field={{ label: 'Name' }}
        initialValue={name}
        onSubmit={saveName}
      />
    </>
  );
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(300);
}

async function typeName(name) {
  await renderComponent(<ListName />);
  await pressButton('Rename [Gravel]');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

test('submits the trimmed text', async () => {
  await typeName('  Club rides ');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Rename [Club rides]' })).toBeVisible();
});

test('disables Save for a blank text', async () => {
  await typeName('  ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the text when the rider declines to discard it', async () => {
  await typeName('Club rides');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Club rides');
});

test('reopens with the initial text after a discard', async () => {
  await typeName('Club rides');

  await pressButton('Close');
  await pressButton('Discard');
  await pressButton('Rename [Gravel]');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gravel');
});

test("Android's back button closes an unchanged sheet", async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await typeName('Gravel');
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('shows its title', async () => {
  await typeName('Gravel');

  expect(screen.getByRole('heading', { name: 'Rename list' })).toBeOnTheScreen();
});

test('hides the screen behind it', async () => {
  await typeName('Gravel');

  expect(screen.queryByRole('button', { name: 'Rename [Gravel]' })).toBeNull();
});
