import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { MainRoutes } from './routes';

export function useMainNavigation() {
  return useNavigation<NativeStackNavigationProp<MainRoutes>>();
}
