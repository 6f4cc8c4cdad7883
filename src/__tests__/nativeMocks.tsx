import '@/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
// A test's taps have no time or place.
jest.mock('@/services/doubleTap', () => ({ isSecondTap: () => false }));

// Screens are rendered alone. Tests assert on `router`, and set what `useLocalSearchParams` returns.
jest.mock('expo-router', () => {
  const router = {
    push: jest.fn(),
    navigate: jest.fn(),
    replace: jest.fn(),
    back: jest.fn(),
    dismissTo: jest.fn(),
    setParams: jest.fn(),
    canGoBack: () => true,
  };
  const navigation = { dispatch: jest.fn(), setParams: router.setParams };
  return {
    router,
    useRouter: () => router,
    useLocalSearchParams: jest.fn(() => ({})),
    usePathname: () => '/',
    useIsFocused: () => true,
    useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
    useNavigation: () => navigation,
    Redirect: 'Redirect',
  };
});
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
