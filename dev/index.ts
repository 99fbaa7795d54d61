import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  getReactNativePersistence,
} from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createInboxPushGateway } from '@/services/push/createInboxPushGateway';
import { connectFirebase } from './connectFirebase';
import { createDevVoice } from './createDevVoice';
import { DevApp } from './DevApp';
import { createDevDevice } from './device/createDevDevice';
import { launchOptions } from './launchOptions';
import { FIREBASE_OPTIONS } from './ports';

const firebase = connectFirebase(initializeApp(FIREBASE_OPTIONS), {
  host: launchOptions.host,
  ports: launchOptions.ports,
  persistence:
    Platform.OS === 'web'
      ? browserLocalPersistence
      : getReactNativePersistence(AsyncStorage),
});
const device = createDevDevice(firebase);
const pushGateway = createInboxPushGateway({ firebase, device });
const { voiceChannel, ...voiceProps } = createDevVoice(firebase, device);

registerRootComponent(() =>
  createElement(DevApp, {
    dependencies: { firebase, voiceChannel, pushGateway, device },
    ...voiceProps,
  }),
);
