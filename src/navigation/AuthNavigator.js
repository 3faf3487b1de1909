import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import AccountLoadingScreen from '../features/auth/screens/AccountLoadingScreen';
import ProfileSetupScreen from '../features/auth/screens/ProfileSetupScreen';
import SignInCodeScreen from '../features/auth/screens/SignInCodeScreen';
import SignInScreen from '../features/auth/screens/SignInScreen';
import { selectCurrentUser, selectIsSignedIn } from '../store/sessionSlice';
import useNavigationTheme from './useNavigationTheme';

const Stack = createNativeStackNavigator();

/** The screens before the user has a profile. It has no linking, so a link stays pending. */
const AuthNavigator = () => {
  const isSignedIn = useSelector(selectIsSignedIn);
  const user = useSelector(selectCurrentUser);

  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isSignedIn && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        )}
        {isSignedIn && !user && (
          <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
        )}
        {isSignedIn && user && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AuthNavigator;
