import { createNavigationContainerRef } from '@react-navigation/native';

/** For code outside components. Components use `useNavigation`. */
export const navigationRef = createNavigationContainerRef();
