import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ScreenParams, TabParams } from './routes';

type Target<Table> = {
  [Name in keyof Table]: undefined extends Table[Name]
    ? [name: Name, params?: Table[Name]]
    : [name: Name, params: Table[Name]];
}[keyof Table];

export interface Go {
  /** Opens a screen on top of this one. */
  to(...target: Target<ScreenParams>): void;
  /** Opens a screen in place of this one. */
  replace(...target: Target<ScreenParams>): void;
  /** Returns to a screen further down, or replaces this one with it if it is not there. */
  backTo(...target: Target<ScreenParams>): void;
  /** Closes a whole flow, leaving only this screen above the tabs. */
  finish(...target: Target<ScreenParams>): void;
  tab(...target: Target<TabParams>): void;
  /** Does nothing if the person has already left, as they may have during a save. */
  back(): void;
  /** Changes this screen's own parameters, and so its URL. */
  setParams(params: Record<string, string | undefined>): void;
}

export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo((): Go => {
    const { dispatch } = navigation;
    return {
      to: (...[name, params]) => dispatch(StackActions.push(name, params)),
      replace: (...[name, params]) => dispatch(StackActions.replace(name, params)),
      backTo: (...[name, params]) => dispatch(StackActions.popTo(name, params)),
      finish(...[name, params]) {
        // Not a reset, which would leave the flow's steps in a browser's history.
        dispatch(StackActions.popToTop());
        dispatch(StackActions.push(name, params));
      },
      tab: (...[screen, params]) =>
        dispatch(CommonActions.navigate('Home', { screen, params }, { pop: true })),
      back() {
        if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
      },
      setParams: (params) => dispatch(CommonActions.setParams(params)),
    };
  }, [navigation]);
}
