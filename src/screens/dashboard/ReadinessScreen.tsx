import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/layout/DetailScreen';
import { describeReadinessParts } from '@/components/readiness/describeReadinessParts';
import { ReadinessPartRow } from '@/components/readiness/ReadinessPartRow';
import { ScoreCard } from '@/components/readiness/ScoreCard';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import {
  apportionReadinessPoints,
  findLargestShortfall,
  READINESS_PARTS,
} from '@/domain/readiness';
import { useFormatter } from '@/hooks/useFormatter';
import { useNavigateTo } from '@/hooks/useNavigateTo';
import { useStoreSelector } from '@/hooks/useStore';
import { selectOverallProgress } from '@/redux/selectors/bagSelectors';
import {
  selectInfoStatus,
  selectReadinessInputs,
  selectReadinessScore,
} from '@/redux/selectors/readinessSelectors';
import { selectRunway } from '@/redux/selectors/supplySelectors';

export function ReadinessScreen(): ReactElement {
  const navigateTo = useNavigateTo();
  const formatter = useFormatter();
  const score = useStoreSelector(selectReadinessScore);
  const inputs = useStoreSelector(selectReadinessInputs);
  const runway = useStoreSelector(selectRunway);
  const packing = useStoreSelector(selectOverallProgress);
  const infoStatus = useStoreSelector(selectInfoStatus);

  const points = apportionReadinessPoints(inputs);
  const shortfall = findLargestShortfall(points);
  const descriptions = describeReadinessParts(
    { runway, packing, powerHours: inputs.powerHours, infoStatus },
    formatter,
  );

  return (
    <DetailScreen title="Readiness">
      <ScoreCard score={score} />
      {shortfall ? (
        <Notice
          icon="trendUp"
          title={`Biggest step: ${descriptions[shortfall.part].step}`}
          message={`${descriptions[shortfall.part].goal} would add ${formatter.formatCount(shortfall.missingPoints, 'point')}.`}
          onPress={() => navigateTo(descriptions[shortfall.part].destination)}
        />
      ) : (
        <Notice
          icon="checkCircle"
          tint="green"
          title="All 100 points earned"
          message="Look in now and then to rotate supplies and recharge batteries."
        />
      )}
      <SectionHeading title="Where your points come from" />
      <CardList>
        {READINESS_PARTS.map((part) => (
          <ReadinessPartRow
            key={part}
            part={part}
            points={points[part]}
            status={descriptions[part].status}
            onPress={() => navigateTo(descriptions[part].destination)}
          />
        ))}
      </CardList>
    </DetailScreen>
  );
}
