import type {Role} from '@mmt/domain';
import {type NavigatorScreenParams, useNavigation} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ComponentType, useCallback} from 'react';

// Each module under `screens/` adds its own routes to these two.
declare global {
  /** The screens behind the tabs and the sidebar. */
  interface SectionParams {}

  namespace ReactNavigation {
    /** The screens that are pushed over them. */
    interface RootParamList {
      Sections: NavigatorScreenParams<Plain<SectionParams>> | undefined;
    }
  }
}

type Plain<T> = {[Key in keyof T]: T[Key]};

export type PushedParams = Plain<ReactNavigation.RootParamList>;

export type PushedProps<Name extends keyof PushedParams> = NativeStackScreenProps<
  PushedParams,
  Name
>;

export type SectionProps<Name extends keyof SectionParams> = NativeStackScreenProps<
  Plain<SectionParams>,
  Name
>;

interface RouteEntry<Name> {
  name: Name;
  /** Its URL under /app/, and its link on a phone. */
  path: string;
  title: string;
  /** Without this, every role has it. */
  roles?: readonly Role[];
  /** A dynamic import, so that the first screen does not wait for the code of all the others. */
  load(): Promise<ComponentType<never>> | ComponentType<never>;
}

export type AnyRoute = RouteEntry<keyof SectionParams> | RouteEntry<keyof PushedParams>;

/** What a folder under `screens/` brings to the app. */
export interface ModuleRoutes {
  sections?: RouteEntry<keyof SectionParams>[];
  pushed?: RouteEntry<keyof PushedParams>[];
}

export const MANAGERS: readonly Role[] = ['manager'];

type GoToSection = <Name extends keyof SectionParams>(
  name: Name,
  params?: SectionParams[Name],
) => void;

/**
 * Goes to a section from anywhere, leaving whatever was pushed over the tabs. Without `params`
 * it is as it was left.
 */
export function useGoToSection(): GoToSection {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) =>
      navigation.navigate(
        'Sections',
        {screen, params, merge: !params} as PushedParams['Sections'],
        {pop: true},
      ),
    [navigation],
  );
}
