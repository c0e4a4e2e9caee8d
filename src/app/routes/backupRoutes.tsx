import { DeleteAllScreen } from '@/src/screens/backup/DeleteAllScreen';
import { FullBackupScreen } from '@/src/screens/backup/FullBackupScreen';
import { RestoreScreen } from '@/src/screens/backup/RestoreScreen';
import { BookContentsScreen } from '@/src/screens/book/BookContentsScreen';
import { BookCoverScreen } from '@/src/screens/book/BookCoverScreen';
import { BookPreviewScreen } from '@/src/screens/book/BookPreviewScreen';
import { BookScreen } from '@/src/screens/book/BookScreen';
import { BookTitleScreen } from '@/src/screens/book/BookTitleScreen';
import { RootStack } from './RootStack';

/** Routes that need a pregnancy. */
export const backupRoutes = (
  <>
    <RootStack.Screen name="Book" component={BookScreen} />
    <RootStack.Screen name="BookTitle" component={BookTitleScreen} />
    <RootStack.Screen name="BookCover" component={BookCoverScreen} />
    <RootStack.Screen name="BookContents" component={BookContentsScreen} />
    <RootStack.Screen name="BookPreview" component={BookPreviewScreen} />
    <RootStack.Screen name="FullBackup" component={FullBackupScreen} />
    <RootStack.Screen name="DeleteAll" component={DeleteAllScreen} />
  </>
);

/** Routes that stay mounted when the pregnancy is created or deleted. */
export const restoreRoutes = <RootStack.Screen name="Restore" component={RestoreScreen} />;
