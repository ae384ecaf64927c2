import type { StackParamList } from '@/routes';

// Types every `useNavigation()` call with the app's routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
