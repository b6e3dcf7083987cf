import BackupScreen from '@/app/data/backup';
import SetupRestoreScreen from '@/app/data/setup-restore';
import type { Screens } from '@/app/routes';

export const DATA_SCREENS: Screens = { Backup: BackupScreen };
export const SETUP_DATA_SCREENS: Screens = { SetupRestore: SetupRestoreScreen };
