import { type Services } from '@/services/Services';
import { type AppStore } from '@/store/createStore';

export interface ListenerContext {
  store: AppStore;
  services: Services;
}
