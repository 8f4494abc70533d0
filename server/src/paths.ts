import { fileURLToPath } from 'node:url';

// This file runs from src/ in development and from dist/ in production. Both are one level deep.
export const migrationsDirectory = fileURLToPath(new URL('../migrations', import.meta.url));
export const templatesDirectory = fileURLToPath(new URL('../templates', import.meta.url));
