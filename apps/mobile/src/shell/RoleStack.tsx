import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { BesideSideBar } from '../ui/ScreenFrame';
import { space, widths } from '../ui/theme';
import { LazyScreen } from './Lazy';
import { stackHeader, tabHeader } from './navigation-look';
import type { Plan } from './plan';
import { BottomBar } from './TabBar';
import { useShellStrings } from './use-shell-strings';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

/** Whether the content stands in a centred column, so that its title should too. */
function useCentredTitles(): boolean {
  const hasSideBar = use(BesideSideBar);
  return useWindowDimensions().width > widths.readable && !hasSideBar;
}

/** The role's tabs, with its other screens stacked above them. */
export const RoleStack = memo(function RoleStack({ plan }: { plan: Plan }): ReactElement {
  const t = useShellStrings();
  const headerTitleAlign = useCentredTitles() ? 'center' : undefined;
  return (
    <Stack.Navigator
      initialRouteName={plan.root}
      screenOptions={{ ...stackHeader, headerTitleAlign }}
    >
      {plan.root === 'Home' && (
        <Stack.Screen name="Home" options={{ headerShown: false, title: t('back') }}>
          {() => <HomeTabs plan={plan} />}
        </Stack.Screen>
      )}
      {plan.screens.map(({ name, title, header, load }) => (
        <Stack.Screen key={name} name={name} options={{ title: title(t), headerShown: !header }}>
          {({ route }) => <LazyScreen load={load} params={route.params} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
});

function HomeTabs({ plan }: { plan: Plan }): ReactElement {
  const t = useShellStrings();
  const hasSideBar = use(BesideSideBar);
  const headerTitleAlign = useCentredTitles() ? 'center' : 'left';
  const margin = { paddingHorizontal: hasSideBar ? space.sm : 0 };
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ ...tabHeader, headerTitleAlign, headerTitleContainerStyle: margin }}
      tabBar={({ state, navigation }) =>
        !hasSideBar && (
          <BottomBar
            tabs={plan.tabs}
            current={state.routeNames[state.index]}
            onSelect={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {plan.tabs.map(({ name, title, onPhonesUnder, load }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={({ navigation }) => ({
            title: title(t),
            headerLeft:
              onPhonesUnder && !hasSideBar
                ? () => (
                    <IconButton
                      icon={ArrowLeft}
                      label={t('back')}
                      onPress={() => navigation.navigate(onPhonesUnder)}
                    />
                  )
                : undefined,
          })}
        >
          {({ route }) => <LazyScreen load={load} params={route.params} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
