import { useState, type ReactElement } from 'react';

import { FOOD_GENERAL_ADVICE, FOOD_GUIDANCE } from '@/content/foodSafety';
import { searchFoodGuidance } from '@/domain/foodGuidanceSearch';
import { APPLIANCE_NAMES } from '@/domain/outageText';
import type { Appliance } from '@/types/content';

import { ChoiceChips, type Choice } from '../form/ChoiceChips';
import { SearchField } from '../form/SearchField';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';
import { FoodGuideList } from './FoodGuideList';
import { OutageSection } from './OutageSection';

const APPLIANCES: readonly Appliance[] = ['fridge', 'freezer'];
const APPLIANCE_CHOICES: Choice<Appliance>[] = APPLIANCES.map((appliance) => ({
  value: appliance,
  label: APPLIANCE_NAMES[appliance],
  icon: appliance,
}));

/** Lists one appliance at a time. A search covers both. */
export function FoodGuide(): ReactElement {
  const [query, setQuery] = useState('');
  const [selectedAppliance, setSelectedAppliance] = useState<Appliance>('fridge');
  const isSearching = query.trim() !== '';
  const matchingRows = searchFoodGuidance(FOOD_GUIDANCE, query);
  // Shown after search results, which must fit above the keyboard.
  const generalAdvice = <Notice message={FOOD_GENERAL_ADVICE} />;

  return (
    <>
      <SearchField label="Search for a food" value={query} onChangeText={setQuery} />
      {!isSearching && (
        <ChoiceChips
          label="Appliance"
          isLabelHidden
          choices={APPLIANCE_CHOICES}
          value={selectedAppliance}
          onChange={setSelectedAppliance}
        />
      )}
      {matchingRows.length === 0 && (
        <OutageSection icon="search" title="Not on the list">
          <Typography>Try a more general word, such as meat, cheese or fruit.</Typography>
        </OutageSection>
      )}
      {!isSearching && generalAdvice}
      {(isSearching ? APPLIANCES : [selectedAppliance]).map((appliance) => (
        <FoodGuideList
          key={appliance}
          appliance={appliance}
          rows={matchingRows.filter((row) => row.appliance === appliance)}
        />
      ))}
      {isSearching && generalAdvice}
    </>
  );
}
