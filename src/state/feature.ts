import type { ComponentType, ReactNode } from 'react';
import type { RouteProps, Routes, TabRoutes } from './routes';

/** Loads a screen on first use. */
export type Load<Props> = () => Promise<ComponentType<Props>>;

type Screens = { [Name in keyof Routes]?: Load<RouteProps<Name> & SlotProps> };

/** A place where other features may add a line. */
export type Slot = keyof TabRoutes | keyof Routes | 'Onboarding';

export interface SlotProps {
  notices: ReactNode;
}

/** What a feature adds to the app. The shell puts them together, so none imports another. */
export interface Feature {
  /** Screens that also work before there is a vehicle. */
  screens?: Screens;
  vehicleScreens?: Screens;
  tabs?: Partial<Record<keyof TabRoutes, Load<SlotProps>>>;
  /** Each renders nothing unless it has something to say. */
  notices?: Partial<Record<Slot, ComponentType>>;
  /** A hook that counts what a tab's badge shows. */
  badges?: Partial<Record<keyof TabRoutes, () => number>>;
  /** Runs for as long as the app does, from just after the first screen shows. */
  background?: Load<object>;
}
