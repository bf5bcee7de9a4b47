import type { ReactElement } from 'react';

import { SAFETY_NOTES } from '@/content/foodSafety';

import type { IconName } from '../ui/iconSymbols';
import { Typography } from '../ui/Typography';
import { OutageSection } from './OutageSection';

const NOTE_ICONS: Record<string, IconName> = {
  generators: 'plug',
  'carbon-monoxide': 'wind',
  'boiling-water': 'water',
};

export function SafetyNotes(): ReactElement {
  return (
    <>
      {SAFETY_NOTES.map(({ key, title, body, source }) => (
        <OutageSection key={key} icon={NOTE_ICONS[key] ?? 'info'} title={title}>
          {body.split('\n').map((paragraph) => (
            <Typography key={paragraph}>{paragraph}</Typography>
          ))}
          <Typography variant="caption">Source: {source}</Typography>
        </OutageSection>
      ))}
    </>
  );
}
