import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { colors } from '../styles/tokens';

const Stack = createStackNavigator();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, card: colors.bar } };
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** A container with one stack. `routes` maps screen names to `{getComponent}`; the first is the initial screen. */
export default function StackNavigator({ routes, ...containerProps }) {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }} {...containerProps}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(routes).map(([name, { getComponent }]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
