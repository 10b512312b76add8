import { useEffect } from 'react';

export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  dismissTo: jest.fn(),
  setParams: jest.fn(),
  back: jest.fn(),
  canGoBack: () => true,
};

export const route = { params: {} };

const navigation = { addListener: () => () => undefined, dispatch: jest.fn() };

/** Stands in for expo-router: one focused screen, with every navigation recorded on `router`. */
export const routerModule = {
  router,
  useRouter: () => router,
  useNavigation: () => navigation,
  useLocalSearchParams: () => route.params,
  usePathname: () => '/',
  useIsFocused: () => true,
  useFocusEffect: (effect) => useEffect(effect, [effect]),
  useScrollToTop: () => undefined,
};
