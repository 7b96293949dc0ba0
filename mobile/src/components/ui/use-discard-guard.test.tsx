import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Providers } from '@app/providers';
import { Button, DetailHeader, Text, useDiscardGuard } from '.';

const Stack = createNativeStackNavigator();

function Editor() {
  const guard = useDiscardGuard(true);
  return (
    <>
      <DetailHeader title="Editor" />
      <Button label="Save" onPress={guard.leave} />
      {guard.dialog}
    </>
  );
}

const press = (name: string) => fireEventAsync.press(screen.getByRole('button', { name }));

beforeEach(() =>
  renderAsync(
    <Providers>
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">{() => <Text>List</Text>}</Stack.Screen>
          <Stack.Screen name="Editor" component={Editor} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  ),
);

test('going back from unsaved input asks first', async () => {
  await press('Back');
  await press('Keep editing');
  expect(screen.getByText('Editor')).toBeOnTheScreen();

  await press('Back');
  await press('Discard');
  expect(screen.queryByText('Editor')).toBeNull();
});

test('leaving after a save does not ask', async () => {
  await press('Save');
  expect(screen.queryByText('Editor')).toBeNull();
  expect(screen.getByText('List')).toBeOnTheScreen();
});
