import CarbsOnlyScreen from '@/app/custom-foods/carbs-only';
import FoodEditorScreen from '@/app/custom-foods/editor';
import MyFoodsScreen from '@/app/custom-foods/my-foods';
import BackupScreen from '@/app/data/backup';
import SetupRestoreScreen from '@/app/data/setup-restore';
import CopySlotScreen from '@/app/entries/copy-slot';
import EntryEditScreen from '@/app/entries/entry-edit';
import TreatLowScreen from '@/app/entries/treat-low';
import ExportScreen from '@/app/export/export';
import AddFoodScreen from '@/app/foods/add-food';
import FoodCardScreen from '@/app/foods/food-card';
import DisclaimerScreen from '@/app/onboarding/disclaimer';
import SetupScreen from '@/app/onboarding/setup';
import PaywallScreen from '@/app/premium/paywall';
import { premiumOnly } from '@/app/premium/premium-only';
import RemindersScreen from '@/app/premium/reminders';
import SubscriptionScreen from '@/app/premium/subscription';
import type { ScreenProps, Screens } from '@/app/routes';
import CreditsScreen from '@/app/settings/credits';
import GuideScreen from '@/app/settings/guide';
import PersonalDataScreen from '@/app/settings/personal-data';
import PrivacyScreen from '@/app/settings/privacy';
import RatiosScreen from '@/app/settings/ratios';
import TabsScreen from '@/app/tabs/tabs';

export const WELCOME_SCREENS: Screens = { Welcome: DisclaimerScreen };

export const SETUP_SCREENS: Screens = { Setup: SetupScreen, SetupRestore: SetupRestoreScreen };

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
  CarbsOnly: CarbsOnlyScreen,
  CustomFood: premiumOnly<ScreenProps<'CustomFood'>>(FoodEditorScreen),
  Recipe: premiumOnly<ScreenProps<'Recipe'>>(FoodEditorScreen),
  MyFoods: MyFoodsScreen,
  Backup: BackupScreen,
  Export: premiumOnly(ExportScreen, { isClosedByLapse: true }),
  Paywall: PaywallScreen,
  Reminders: premiumOnly(RemindersScreen, { isClosedByLapse: true }),
  Subscription: SubscriptionScreen,
};
