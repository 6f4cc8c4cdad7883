import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { DiscardGuard, useSaveAndLeave } from '@/components/ui/DiscardGuard';
import { Text } from '@/components/ui/Text';

import { PlainStack } from '../PlainStack';
import { TabsLayout } from '../TabsLayout';

jest.unmock('expo-router');
jest.unmock('expo-router/react-navigation');

const save = jest.fn();

function Form() {
  const saveAndLeave = useSaveAndLeave();
  return (
    <>
      <BackButton />
      <Button label="Save" onPress={() => [saveAndLeave(save), saveAndLeave(save)]} />
      <DiscardGuard unsaved />
    </>
  );
}

const press = (name: string) => fireEvent.press(screen.getByLabelText(name));

test("in the phone's own navigators, tabs switch, Back asks about unsaved text, and Save saves once and leaves", async () => {
  await renderRouter({
    _layout: () => <PlainStack />,
    '(tabs)/_layout': TabsLayout,
    '(tabs)/index': () => <Text>First tab</Text>,
    '(tabs)/meals': () => <Button label="Open the form" onPress={() => router.push('/form')} />,
    form: Form,
  });
  expect(screen.getByText('First tab')).toBeOnTheScreen();
  await press('Meals');
  expect(screen.getByLabelText('Meals')).toBeSelected();

  await press('Open the form');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  expect(save).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Save')).toBeNull();
  expect(screen.getByText('Open the form')).toBeOnTheScreen();
});
