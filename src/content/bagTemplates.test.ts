import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/domain/limits';
import { BAG_TEMPLATE_KEYS } from '@/types/bags';

import { BAG_TEMPLATES } from './bagTemplates';
import bagTemplatesJson from './bagTemplates.json';

const templateKeys = BAG_TEMPLATE_KEYS.filter((key) => key !== 'blank');
const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

const templateSchema = z.strictObject({
  template: z.enum(templateKeys),
  name: nameSchema,
  description: z.string().min(1),
  items: z.array(z.strictObject({ name: nameSchema, qty: z.int().positive() })).min(10),
});

describe('BAG_TEMPLATES', () => {
  it('matches the schema', () => {
    expect(z.array(templateSchema).safeParse(bagTemplatesJson).error).toBeUndefined();
  });

  it('has one template for each key except blank', () => {
    expect(BAG_TEMPLATES.map(({ template }) => template)).toEqual(templateKeys);
  });

  it.each(BAG_TEMPLATES)('has no duplicate item name in $template', ({ items }) => {
    const names = items.map((item) => item.name);

    expect(names).toEqual([...new Set(names)]);
  });
});

describe('bag72 template', () => {
  const bag72Template = BAG_TEMPLATES.find(({ template }) => template === 'bag72')!;

  it('is named "72-hour bag"', () => {
    expect(bag72Template.name).toBe('72-hour bag');
  });

  it('has an even row count, so that half of its rows is exactly 50%', () => {
    expect(bag72Template.items.length % 2).toBe(0);
  });
});
