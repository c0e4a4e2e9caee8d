import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from './routeParams';

type RootNavigation = NativeStackNavigationProp<RootStackParams>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
