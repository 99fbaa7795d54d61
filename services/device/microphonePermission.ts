import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import type { Permission } from './Device';

export const microphonePermission: Permission = {
  getStatus: async () => (await getRecordingPermissionsAsync()).status,
  request: async () => (await requestRecordingPermissionsAsync()).status,
};
