import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { existsSync } from 'node:fs';
import path from 'node:path';

import productionConfig from '../../app.config';

// Expo reads .env only from its own root, and the Mapbox token is in the repository's.
const envFilePath = path.resolve(__dirname, '../../.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

// This root only serves JavaScript to a development build, so it needs no native settings.
const { name, slug, scheme, version, platforms } = productionConfig;

export default { name, slug, scheme, version, platforms } satisfies ExpoConfig;
