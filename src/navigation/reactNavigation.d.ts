import type { RootStackParamList } from './routes';

// Declaration merging gives useNavigation() the app's routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
