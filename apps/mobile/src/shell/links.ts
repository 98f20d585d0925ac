import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../navigation/routes';
import { linkPrefixes } from '../platform/origin';
import type { Plan } from './plan';

/** A link that needed a sign-in first. */
let waitingPath: string | undefined;

/** With `keepUnknown`, a link that this plan lacks waits for whoever signs in next. */
export function linkingFor(plan: Plan, keepUnknown: boolean): LinkingOptions<StackParams> {
  return {
    prefixes: linkPrefixes,
    config: plan.links,
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!state && keepUnknown) waitingPath = path;
      return state;
    },
  };
}

export function takeWaitingLink(plan: Plan): InitialState | undefined {
  const path = waitingPath;
  waitingPath = undefined;
  return path === undefined ? undefined : getStateFromPath(path, plan.links);
}
