import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createExpoConfig } from '../app.config';

const config: ExpoConfig = {
  ...createExpoConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icons/app.png' },
};

export default config;
