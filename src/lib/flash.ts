import { showMessage } from 'react-native-flash-message';

export function flashSuccess(message: string): void {
  showMessage({ message, type: 'success', duration: 2000 });
}

export function flashError(message: string): void {
  showMessage({ message, type: 'danger', duration: 6000 });
}
