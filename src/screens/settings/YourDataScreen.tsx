import { Fragment, type ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';
import { CardList } from '@/components/ui/CardList';
import { IconCircle } from '@/components/ui/IconCircle';
import type { IconName } from '@/components/ui/iconSymbols';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { TintName } from '@/theme';

interface Section {
  heading: string;
  tint: TintName;
  rows: { icon: IconName; title: string; text: string }[];
}

const SECTIONS: Section[] = [
  {
    heading: 'Stored on this phone',
    tint: 'blue',
    rows: [
      {
        icon: 'household',
        title: 'What you enter',
        text: 'Your household, supplies, power, go-bags, contacts, medical cards, routes, plan, outages and settings. Anyone who can unlock this phone can open them.',
      },
      {
        icon: 'lock',
        title: 'Vault notes',
        text: 'Encrypted, and opened with your fingerprint, face or screen lock.',
      },
      {
        icon: 'smartphone',
        title: 'Not in iCloud or Google backups',
        text: 'To move to a new phone, save a backup file and restore it there.',
      },
    ],
  },
  {
    heading: 'Leaves only when you choose',
    tint: 'teal',
    rows: [
      {
        icon: 'mail',
        title: 'The weekly digest',
        text: 'Five lines, with no names, contacts or medical data. Once you approve them, they go with your email address to the Tideover mail server.',
      },
      {
        icon: 'backup',
        title: 'Backups and spreadsheets',
        text: 'Saved where you choose. A backup holds medical data, and can have a passphrase.',
      },
      {
        icon: 'share',
        title: 'Printouts, lists and messages',
        text: 'Handed to the app or printer that you pick. Vault notes are never included.',
      },
    ],
  },
  {
    heading: 'Removing it',
    tint: 'neutral',
    rows: [
      {
        icon: 'delete',
        title: 'Delete all data, in Settings',
        text: 'Erases everything here, including the vault. Files that you saved elsewhere stay.',
      },
    ],
  },
];

export function YourDataScreen(): ReactElement {
  return (
    <DetailScreen title="Your data">
      <Notice
        icon="shield"
        tint="green"
        title="It stays with you"
        message="Tideover has no account, ads or tracking, and never uses your location."
      />
      {SECTIONS.map(({ heading, tint, rows }) => (
        <Fragment key={heading}>
          <SectionHeading title={heading} />
          <CardList>
            {rows.map(({ icon, title, text }) => (
              <ListRow
                key={title}
                title={title}
                subtitle={text}
                leading={<IconCircle icon={icon} tint={tint} />}
              />
            ))}
          </CardList>
        </Fragment>
      ))}
    </DetailScreen>
  );
}
