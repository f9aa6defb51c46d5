import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config.js';

export default defineConfig(testConfig, { testMatch: 'screenshots/*.shots.js', timeout: 300_000 });
