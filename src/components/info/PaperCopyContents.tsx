import type { ReactElement } from 'react';

import type { HouseholdInfo } from '@/domain/paperCopy/paperCopyContent';
import { useFormatter } from '@/hooks/useFormatter';
import { isBlank } from '@/validations/fields';

import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

const EMPTY_SECTION_TEXT = 'Blank lines to fill in by hand';

/** The sections that every paper copy has. */
export function PaperCopyContents({ info }: { info: HouseholdInfo }): ReactElement {
  const { formatCount } = useFormatter();
  const { emergencyNumbers, contacts, planBody, routes } = info;
  const describeCount = (count: number, noun: string): string =>
    count > 0 ? formatCount(count, noun) : EMPTY_SECTION_TEXT;

  return (
    <CardList>
      <ListRow
        title={emergencyNumbers.length > 1 ? 'Emergency numbers' : 'Emergency number'}
        subtitle={emergencyNumbers.map(({ phone }) => phone).join(' · ') || EMPTY_SECTION_TEXT}
        leading={<IconCircle icon="phone" tint="amber" />}
      />
      <ListRow
        title="Contacts"
        subtitle={describeCount(contacts.length, 'contact')}
        leading={<IconCircle icon="household" />}
      />
      <ListRow
        title="Household plan"
        subtitle={isBlank(planBody) ? EMPTY_SECTION_TEXT : 'The full text'}
        leading={<IconCircle icon="plan" tint="blue" />}
      />
      <ListRow
        title="Routes and meeting points"
        subtitle={describeCount(routes.length, 'route')}
        leading={<IconCircle icon="route" tint="teal" />}
      />
    </CardList>
  );
}
