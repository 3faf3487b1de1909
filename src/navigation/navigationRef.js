import { createNavigationContainerRef } from '@react-navigation/native';

/** The signed-in navigation container. It is not ready while the user is signed out. */
export const navigationRef = createNavigationContainerRef();
