import type { Unsubscribe } from './Unsubscribe';

export interface NetworkService {
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
