import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);

export const useTheme = () => useContext(ThemeContext);

/** `preference` is 'system', 'light' or 'dark'. */
const ThemeProvider = ({ preference = 'system', children }) => {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
};

export default ThemeProvider;
