import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { System } from './types';

/** For niceties that a device or a browser may refuse. */
const ignore = (): void => {};

export const system: System = {
  version: Constants.expoConfig?.version ?? '',
  hasMapKey: Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true,
  newId: randomUUID,
  async hash(bytes) {
    const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(sum, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  every(ms, run) {
    const timer = setInterval(run, ms);
    return () => clearInterval(timer);
  },
  buzz: () => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
  keepAwake: (on) => void (on ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(ignore),
};
