import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270111, numRuns: 100 });
