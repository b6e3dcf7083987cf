import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { type Day, daySchema } from '@/domain/dates';
import { type Slot, slotSchema } from '@/domain/slots';

/** Where food is being added. Without a date it is today, even once midnight passes. */
export type Destination = { slot: Slot; date?: Day };

/** Edits the food `id`, or creates one. With a `slot`, a new food goes on to be logged there. */
type FoodEditorParams = Partial<Destination> & { id?: string; name?: string };

export type TabRoutes = { Diary: undefined; Profile: undefined };

export type Routes = {
  Welcome: undefined;
  Setup: undefined;
  SetupRestore: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AddFood: Destination;
  FoodCard: Destination & { foodId: string };
  CarbsOnly: Destination;
  TreatLow: undefined;
  EntryEdit: { id: string };
  CopySlot: Destination;
  CustomFood: FoodEditorParams | undefined;
  Recipe: FoodEditorParams | undefined;
  MyFoods: undefined;
  PersonalData: undefined;
  Ratios: undefined;
  Guide: undefined;
  Reminders: undefined;
  Export: undefined;
  Backup: undefined;
  Paywall: undefined;
  Subscription: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type Navigation = NativeStackNavigationProp<Routes>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

const parse = {
  date: (text: string): Day | undefined => daySchema.safeParse(text).data,
  slot: (text: string): Slot => slotSchema.catch('snack').parse(text),
};

export const LINKING: LinkingOptions<Routes> = {
  prefixes: ['carbfolio://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Setup: 'setup',
      SetupRestore: 'setup/restore',
      Tabs: { screens: { Diary: '', Profile: 'profile' } },
      AddFood: { path: 'add/:slot', parse },
      FoodCard: { path: 'add/:slot/food/:foodId', parse },
      CarbsOnly: { path: 'add/:slot/carbs', parse },
      TreatLow: 'low',
      EntryEdit: 'entry/:id',
      CopySlot: { path: 'copy/:slot', parse },
      CustomFood: 'custom-food',
      Recipe: 'recipe',
      MyFoods: 'my-foods',
      PersonalData: 'personal-data',
      Ratios: 'ratios',
      Guide: 'guide',
      Reminders: 'reminders',
      Export: 'export',
      Backup: 'backup',
      Paywall: 'premium',
      Subscription: 'subscription',
      Disclaimer: 'disclaimer',
      Privacy: 'privacy',
      Credits: 'credits',
    },
  },
};
