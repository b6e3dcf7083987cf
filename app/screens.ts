import { CUSTOM_FOOD_SCREENS } from '@/app/custom-foods/screens';
import { DATA_SCREENS, SETUP_DATA_SCREENS } from '@/app/data/screens';
import CopySlotScreen from '@/app/entries/copy-slot';
import EntryEditScreen from '@/app/entries/entry-edit';
import TreatLowScreen from '@/app/entries/treat-low';
import { EXPORT_SCREENS } from '@/app/export/screens';
import AddFoodScreen from '@/app/foods/add-food';
import FoodCardScreen from '@/app/foods/food-card';
import DisclaimerScreen from '@/app/onboarding/disclaimer';
import SetupScreen from '@/app/onboarding/setup';
import { PREMIUM_SCREENS } from '@/app/premium/screens';
import type { Screens } from '@/app/routes';
import CreditsScreen from '@/app/settings/credits';
import GuideScreen from '@/app/settings/guide';
import PersonalDataScreen from '@/app/settings/personal-data';
import PrivacyScreen from '@/app/settings/privacy';
import RatiosScreen from '@/app/settings/ratios';
import TabsScreen from '@/app/tabs/tabs';

export const WELCOME_SCREENS: Screens = { Welcome: DisclaimerScreen };

export const SETUP_SCREENS: Screens = { Setup: SetupScreen, ...SETUP_DATA_SCREENS };

export const MAIN_SCREENS: Screens = {
  Tabs: TabsScreen,
  AddFood: AddFoodScreen,
  FoodCard: FoodCardScreen,
  TreatLow: TreatLowScreen,
  EntryEdit: EntryEditScreen,
  CopySlot: CopySlotScreen,
  PersonalData: PersonalDataScreen,
  Ratios: RatiosScreen,
  Guide: GuideScreen,
  Disclaimer: DisclaimerScreen,
  Privacy: PrivacyScreen,
  Credits: CreditsScreen,
  ...CUSTOM_FOOD_SCREENS,
  ...DATA_SCREENS,
  ...EXPORT_SCREENS,
  ...PREMIUM_SCREENS,
};
