import type { BagTemplate } from '@/types/content';

import bagTemplatesJson from './bagTemplates.json';

/** In display order. `bagTemplates.test.ts` validates the cast. */
export const BAG_TEMPLATES = bagTemplatesJson as readonly BagTemplate[];
