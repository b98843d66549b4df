import type { Role } from '@hybrid-school/core'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { FunctionComponent } from 'react'

export type TabName =
  | 'Home'
  | 'Offline'
  | 'Results'
  | 'Dashboard'
  | 'Analytics'
  | 'Library'
  | 'Schedule'
  | 'Console'
  | 'Profile'

/**
 * Each `screens/<domain>/routes.ts` adds its screens here, by
 * `declare module '../../navigation/types'`. So any screen can navigate to any other, typed,
 * without importing it. Params appear in the web address: keep them to strings.
 */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
}

/** The tabs that take params, added in the same way. */
export interface TabParams {
  Profile: undefined
}

export type TabParamList = {
  [Name in TabName]: Name extends keyof TabParams ? TabParams[Name] : undefined
}
export type StackParamList = { [Name in keyof ScreenParams]: ScreenParams[Name] }

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<
  StackParamList,
  Name
>

export type TabProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>

export type Loader<Props> = () => Promise<FunctionComponent<Props>>

export interface DomainRoutes {
  /** A tab given as its `component` is part of the first load, and shows with no wait. */
  tabs?: { [Name in TabName]?: Loader<TabProps<Name>> | { component: FunctionComponent } }
  screens?: {
    [Name in keyof ScreenParams]?: {
      /** Under /app/, such as `classes/:classId`. */
      path: string
      roles: readonly Role[]
      /** Leaves the narrow column that students get in a browser. */
      fullWidth?: boolean
      load: Loader<ScreenProps<Name>>
    }
  }
  /** Stays mounted beside the screens, for work such as listening to a socket. */
  companion?: { roles: readonly Role[]; load: Loader<object> }
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's own
    interface RootParamList extends StackParamList {}
  }
}
