import { setUp } from './lib/setUp.js';

await setUp(process.argv.slice(2));
