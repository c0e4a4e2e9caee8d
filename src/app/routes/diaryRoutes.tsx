import { DiaryEditorScreen } from '@/src/screens/diary/DiaryEditorScreen';
import { DiaryEntryScreen } from '@/src/screens/diary/DiaryEntryScreen';
import { FoundPhotosScreen } from '@/src/screens/diary/FoundPhotosScreen';
import { PhotoViewerScreen } from '@/src/screens/diary/PhotoViewerScreen';
import { ImportByDateScreen } from '@/src/screens/importByDate/ImportByDateScreen';
import { RootStack } from './RootStack';

/** From iOS 26 a swipe anywhere goes back, which would take the drag from a zoomed photo. The edge still does. */
export const diaryRoutes = (
  <RootStack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
    <RootStack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
    <RootStack.Screen name="DiaryEditor" component={DiaryEditorScreen} initialParams={{}} />
    <RootStack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={{ animation: 'fade' }} />
    <RootStack.Screen name="ImportByDate" component={ImportByDateScreen} />
    <RootStack.Screen name="FoundPhotos" component={FoundPhotosScreen} />
  </RootStack.Group>
);
