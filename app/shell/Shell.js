import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { AccountGate } from '@/app/account/AccountGate';
import { AlertHost } from '@/app/compliance/alerts/AlertHost';
import { ROUTES } from '@/app/routes';
import { NotAvailable, Overlays } from '@/src/components';
import { openingLink } from '@/src/device/address';
import { askToKeepStorage } from '@/src/device/eviction';
import { useOffice } from '@/src/hooks/layout';
import { useUser } from '@/src/hooks/records';
import { colours } from '@/src/theme';
import { Sidebar, TabBar } from './Menu';
import { MoreScreen } from './MoreScreen';
import { mayOpen, titleOf, useMenu } from './routing';
import { ScreenFrame } from './ScreenFrame';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const MORE = {
  name: 'more',
  title: 'More',
  component: MoreScreen,
  order: { manager: 0, captain: 0, crew: 0 },
};
const SCREENS = [...ROUTES, MORE];

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colours.accent,
    background: colours.ground,
    card: colours.panel,
    text: colours.text,
    border: colours.line,
  },
};
const DOCUMENT_TITLE = {
  formatter: (options) => [options?.title, 'Middlewatch'].filter(Boolean).join(' · '),
};

const linkingOptions = () => ({
  prefixes: [createURL('/'), 'middlewatch://'],
  getInitialURL: openingLink,
  config: {
    screens: { app: { screens: Object.fromEntries(SCREENS.map(({ name }) => [name, name])) }, unknown: '*' },
  },
});

function Screens() {
  const user = useUser();
  const office = useOffice();
  const [landing] = useMenu();
  const Menu = office ? Sidebar : TabBar;
  return (
    <Tabs.Navigator
      initialRouteName={landing.name}
      backBehavior="history"
      tabBar={({ state, navigation }) => (
        <Menu
          current={state.routes[state.index].name}
          params={state.routes[state.index].params}
          onOpen={(name, params) => navigation.navigate(name, params, { merge: Boolean(params) })}
        />
      )}
      screenOptions={{ headerShown: false, tabBarPosition: office ? 'left' : 'bottom' }}
    >
      {SCREENS.map((screen) => (
        <Tabs.Screen key={screen.name} name={screen.name} options={{ title: titleOf(screen, user) }}>
          {() => <ScreenFrame screen={screen} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function Backgrounds() {
  const user = useUser();
  useEffect(() => ROUTES.forEach(({ component }) => component.fetchAhead?.()), []);
  return ROUTES.filter((route) => route.Background && mayOpen(route, user)).map(({ name, Background }) => (
    <Background key={name} />
  ));
}

const Unknown = ({ navigation }) => (
  <NotAvailable action={{ label: 'Open Middlewatch', onPress: () => navigation.popTo('app') }} />
);

export function Shell() {
  const [linking] = useState(linkingOptions);
  // A notification that started the app opens its record at once, so the navigator has to be there first.
  const [ready, setReady] = useState(false);
  useEffect(() => void askToKeepStorage(), []);
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    >
      <Overlays>
        <AccountGate>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="app" component={Screens} />
            <Stack.Screen name="unknown" component={Unknown} />
          </Stack.Navigator>
          {ready && <Backgrounds />}
          <AlertHost />
        </AccountGate>
      </Overlays>
    </NavigationContainer>
  );
}
