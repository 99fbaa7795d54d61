import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement, Fragment } from 'react';
import { App } from '@/app/App';
import type { AppDependencies } from '@/services/dependencies';
import { createDevice } from '@/services/device/createDevice';
import { createSignInProviders } from '@/services/device/createSignInProviders';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { readFirebaseOptions } from '@/services/firebase/readFirebaseOptions';
import { createInboxPushGateway } from '@/services/push/createInboxPushGateway';
import { createVoiceChannel } from '@/services/voice/createVoiceChannel';
import { createWebViewEngineHost } from '@/services/voice/createWebViewEngineHost';

const firebase = createFirebaseServices(
  initializeApp(readFirebaseOptions()),
  getReactNativePersistence(AsyncStorage),
);
const device = createDevice(createSignInProviders(firebase.auth));
const engineHost = createWebViewEngineHost();

const dependencies: AppDependencies = {
  firebase,
  device,
  pushGateway: createInboxPushGateway({ firebase, device }),
  voiceChannel: createVoiceChannel({
    firestore: firebase.firestore,
    microphone: device.microphone,
    engineHost,
  }),
};

function Root() {
  return createElement(
    Fragment,
    null,
    createElement(App, { dependencies }),
    createElement(engineHost.EngineView),
  );
}

registerRootComponent(Root);
