import type { ComponentType, ReactNode } from 'react';
import type { RouteProps, Routes, TabRoutes } from './routes';

/** Loads a screen on first use. */
export type Load<Props> = () => Promise<ComponentType<Props>>;

type Screens = { [Name in keyof Routes]?: Load<RouteProps<Name>> };

/** A place where other features may add a line. */
export type Slot = keyof TabRoutes | 'Onboarding';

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
  /** Runs for as long as the app does, from just after the first screen shows. */
  background?: Load<object>;
}
