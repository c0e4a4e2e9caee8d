import { DeleteAllScreen } from '@/src/screens/backup/DeleteAllScreen';
import { FullBackupScreen } from '@/src/screens/backup/FullBackupScreen';
import { RestoreScreen } from '@/src/screens/backup/RestoreScreen';
import { EpubExportScreen } from '@/src/screens/book/EpubExportScreen';
import { RootStack } from './RootStack';

/** Routes that need a pregnancy. */
export const backupRoutes = (
  <>
    <RootStack.Screen name="Book" component={EpubExportScreen} />
    <RootStack.Screen name="FullBackup" component={FullBackupScreen} />
    <RootStack.Screen name="DeleteAll" component={DeleteAllScreen} />
  </>
);

/** Routes that stay mounted when the pregnancy is created or deleted. */
export const restoreRoutes = <RootStack.Screen name="Restore" component={RestoreScreen} />;
