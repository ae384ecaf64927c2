import type { CharacteristicValue } from '@/domain/home/characteristics';
import type { HomeLocation, HomeSnapshot, HomeSummary } from '@/domain/home/types';

export type Authorization = 'granted' | 'denied' | 'restricted';

export type LiveChange =
  | { type: 'connection'; accessoryId: string; isResponding: boolean }
  /** `value` is absent when it is no longer known. */
  | { type: 'value'; characteristicId: string; value?: CharacteristicValue };

export type HomeChange = LiveChange | { type: 'authorization' } | { type: 'configuration' };

/** The home platform. Methods reject with a `HomeError`, and nothing is retried. */
export type HomeGateway = {
  /** Shows the system prompt on first use; afterwards it only reports the user's answer. */
  requestAuthorization(): Promise<Authorization>;
  listHomes(): Promise<HomeSummary[]>;
  readHome(homeId: string, location: HomeLocation): Promise<HomeSnapshot>;
  /** Reads current values in the order of accessoryIds. Results and failures arrive as changes. */
  readStates(snapshot: HomeSnapshot, accessoryIds: string[], signal?: AbortSignal): Promise<void>;
  /** Reads factory names, label indexes and serial numbers. Results arrive as changes. */
  readIdentities(snapshot: HomeSnapshot, signal?: AbortSignal): Promise<void>;
  writeCharacteristic(characteristicId: string, value: CharacteristicValue): Promise<void>;
  runScene(sceneId: string): Promise<void>;
  setAutomationEnabled(automationId: string, isEnabled: boolean): Promise<void>;
  /** Reports every change, including the app's own. Returns a function that unsubscribes. */
  subscribeToChanges(listener: (change: HomeChange) => void): () => void;
};
