import { rm } from 'node:fs/promises';
import { bundleFunctions } from './bundleFunctions.mjs';

const OUTPUT_DIRECTORY = 'functions/lib';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await bundleFunctions(OUTPUT_DIRECTORY);
