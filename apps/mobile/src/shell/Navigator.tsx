import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { atWorkshopAtom, sessionAtom } from '../data/core/session';
import { loadWorkshopStrings } from '../i18n/i18n';
import type { StackParams } from '../navigation/routes';
import { BesideSideBar } from '../ui/ScreenFrame';
import { useIsWide } from '../ui/theme';
import { LazyBackground } from './Lazy';
import { linkingFor, takeWaitingLink } from './links';
import { useNavigationTheme } from './navigation-look';
import { planFor } from './plan';
import { RoleStack } from './RoleStack';
import { SideBar } from './TabBar';
import { useLoaded } from './use-loaded';

const nothingToLoad = async (): Promise<void> => undefined;

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Kickstand` : 'Kickstand',
};

/** Every screen of whoever is signed in. It is mounted afresh when they or their role change. */
export function Navigator(): ReactElement | null {
  const session = useAtomValue(sessionAtom);
  const workshop = useAtomValue(atWorkshopAtom);
  const [plan] = useState(() => planFor(session.user?.role ?? 'signedOut'));
  const [linking] = useState(() => linkingFor(plan, !session.user && session.ending !== 'left'));
  const [waitingLink] = useState(() => takeWaitingLink(plan));
  const navigation = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);
  const [tab, setTab] = useState<string>();
  const theme = useNavigationTheme();
  const hasSideBar = useIsWide() && workshop;
  const strings = useLoaded(workshop ? loadWorkshopStrings : nothingToLoad);
  if (workshop && !strings) return null;

  const noteTab = (): void => {
    const home = navigation.getRootState()?.routes[0]?.state;
    setTab(home?.routes[home.index ?? 0]?.name);
    setReady(true);
  };

  return (
    <NavigationContainer
      ref={navigation}
      {...{ theme, linking, documentTitle }}
      initialState={waitingLink}
      onReady={noteTab}
      onStateChange={noteTab}
    >
      <View style={styles.row}>
        {hasSideBar && (
          <SideBar
            tabs={plan.tabs}
            current={tab}
            onSelect={(screen) => navigation.navigate('Home', { screen } as never, { pop: true })}
          />
        )}
        <View role="main" style={styles.main}>
          <BesideSideBar value={hasSideBar}>
            <RoleStack plan={plan} />
          </BesideSideBar>
        </View>
      </View>
      {ready &&
        plan.background.map(({ load }, place) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: the list never changes
          <LazyBackground key={place} load={load} />
        ))}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, main: { flex: 1 } });
