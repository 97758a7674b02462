import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** For code outside the navigator. Screens use `useAppNavigation`. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
