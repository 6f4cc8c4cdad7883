import { useEffect, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { Coverage } from '@/domain/plans/coverage';
import type { Recipe } from '@/domain/recipes/recipe';
import { type CoverageRow, useCoverageRows } from '@/hooks/catalog/coverageRows';
import { useFreshStaffList } from '@/hooks/catalog/staffLists';
import { useWording } from '@/i18n';
import { formatCalories, formatNumber } from '@/i18n/format';
import { announce } from '@/services/screenReader';

import { LoadFailure } from './LoadFailure';
import { Tiles } from './Tiles';

interface Span {
  least: number;
  most: number;
  coverage: Coverage;
}

const TONES = { served: 'good', repetitive: 'info', unserved: 'attention' } as const;

/** Neighboring calorie targets with the same result make one line. */
function spansOf(cells: CoverageRow['cells']): Span[] {
  const spans: Span[] = [];
  for (const { kcal, coverage } of cells) {
    const last = spans.at(-1);
    if (last && JSON.stringify(last.coverage) === JSON.stringify(coverage)) last.most = kcal;
    else spans.push({ least: kcal, most: kcal, coverage });
  }
  return spans;
}

function SpanLine({ span: { least, most, coverage } }: { span: Span }): ReactNode {
  const t = useWording();
  const targets =
    least === most
      ? formatCalories(least)
      : t('catalog.coverage.range', { least: formatNumber(least), most: formatNumber(most) });
  const verdict = t('catalog.coverage.verdict', { targets, level: t(`catalog.coverage.level.${coverage.level}`) });
  if (coverage.level === 'served') return <Banner tone={TONES.served} message={verdict} />;
  const cause = coverage.level === 'unserved' ? coverage.cause : coverage.level;
  const advice = t(`catalog.coverage.advice.${cause}`, { meal: t(`common.meal.${coverage.meal}`) });
  return <Banner tone={TONES[coverage.level]} title={verdict} message={advice} />;
}

function Summary({ rows }: { rows: CoverageRow[] }): ReactNode {
  const t = useWording();
  const levels = rows.flatMap(({ cells }) => cells.map(({ coverage }) => coverage.level));
  const count = levels.filter((level) => level === 'unserved').length;
  const summary =
    count > 0
      ? t('catalog.coverage.unserved', { count, all: levels.length })
      : t(levels.includes('repetitive') ? 'catalog.coverage.repetitive' : 'catalog.coverage.allServed');
  useEffect(() => announce(summary), [summary]);
  return <Text strong>{summary}</Text>;
}

function Report({ recipes }: { recipes: Recipe[] }): ReactNode {
  const t = useWording();
  const { rows, complete } = useCoverageRows(recipes);
  return (
    <>
      {complete ? <Summary rows={rows} /> : <Text strong>{t('catalog.coverage.working')}</Text>}
      <Tiles>
        {rows.map(({ diet, counts, cells }) => (
          <Card key={diet} title={diet === 'none' ? t('catalog.coverage.anyDiet') : t(`common.diet.${diet}`)}>
            <Text variant="small" color="quiet">
              {counts.map(({ meal, count }) => t(`catalog.coverage.count.${meal}`, { count })).join(' · ')}
            </Text>
            {spansOf(cells).map((span) => (
              <SpanLine key={span.least} span={span} />
            ))}
          </Card>
        ))}
      </Tiles>
    </>
  );
}

export function CoverageScreen(): ReactNode {
  const t = useWording();
  const { rows, error } = useFreshStaffList('recipes');
  const recipes = rows?.map(({ entry }) => entry);
  return (
    <Screen wide title={t('catalog.coverage.title')}>
      <Text color="quiet">{t('catalog.coverage.explain')}</Text>
      <LoadFailure kind="recipes" />
      {recipes ? <Report recipes={recipes} /> : !error && <Loading />}
    </Screen>
  );
}
