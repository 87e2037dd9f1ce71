import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Caregiver Wellbeing',
  slug: 'caregiver-wellbeing',
  scheme: 'caregiver-wellbeing',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};

export default config;
