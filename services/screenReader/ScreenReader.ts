import { type HostInstance } from 'react-native';

export interface ScreenReader {
  moveFocus(element: HostInstance): void;
}
