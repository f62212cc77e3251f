import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GroupLabel } from '@/components/GroupLabel';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { dayOf, type Zone } from '@/core/calendar';
import type { Day } from '@/core/days';
import { fromIso } from '@/core/time';
import {
  KEPT_REASONS,
  LEFT_OUT_REASONS,
  type LinesByReason,
  type TableAnswers,
  type TableFindings,
} from '@/domain/tables/tableReading';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { periodTitle } from '@/i18n/dates';
import { listText, t } from '@/i18n/strings';
import { contentsText, linesText } from '../previewWords';
import { personText, remarkText } from './tableWords';

interface ReasonsProps<Reason extends string> {
  readonly title: string;
  readonly order: readonly Reason[];
  readonly lines: LinesByReason<Reason>;
  readonly textOf: (reason: Reason) => string;
}

function countAndLinesText(numbers: readonly number[]): string {
  const lines = linesText(numbers);
  const rows = t('table.rows', { count: numbers.length });
  return numbers.length > 1 ? t('table.reason.detail', { rows, lines }) : lines;
}

function Reasons<Reason extends string>({
  title,
  order,
  lines,
  textOf,
}: ReasonsProps<Reason>): ReactNode {
  const rows = order.flatMap((reason) => {
    const numbers = lines[reason];
    if (!numbers) return [];
    return <ListRow key={reason} title={textOf(reason)} detail={countAndLinesText(numbers)} />;
  });
  if (rows.length === 0) return null;
  return (
    <>
      <GroupLabel title={title} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}

function addedText({ categories, records }: TableFindings, zone: Zone, today: Day): string {
  const [first, last] = [records[0], records.at(-1)].map(
    (record) => record && dayOf(fromIso(record.actualStart), zone),
  );
  if (!first || !last) return t('import.nothing');
  const contents = contentsText([...categories, ...records]);
  const dates = periodTitle({ unit: 'custom', first, last }, today);
  return t('table.added', { contents, dates });
}

interface FindingsProps {
  readonly findings: TableFindings;
  readonly answers: TableAnswers;
  readonly onAskAgain: (topic: keyof TableAnswers) => void;
}

export function Findings({ findings, answers, onAskAgain }: FindingsProps): ReactNode {
  const { zone } = useLocalClock();
  const today = useToday();
  const { source, rowCount, assumedZone, categories, leftOut, remarks } = findings;
  const onRings = categories.filter(({ isActiveInSlot }) => isActiveInSlot).map(({ name }) => name);

  return (
    <View>
      <RowGroup>
        <ListRow
          title={t(`table.from.${source}`)}
          detail={t('table.rows', { count: rowCount })}
          onPress={answers.columns && (() => onAskAgain('columns'))}
        />
        {answers.person !== undefined && (
          <ListRow
            title={t('table.person.chosen')}
            detail={personText(answers.person)}
            onPress={() => onAskAgain('person')}
          />
        )}
        {answers.dateOrder && (
          <ListRow
            title={t('table.dateOrder.chosen')}
            detail={t(`table.dateOrder.${answers.dateOrder}`)}
            onPress={() => onAskAgain('dateOrder')}
          />
        )}
        <ListRow title={t('import.willAdd')} detail={addedText(findings, zone, today)} />
        {onRings.length > 0 && <ListRow title={t('table.onRings')} detail={listText(onRings)} />}
        {assumedZone && (
          <ListRow
            title={t('table.zone')}
            detail={t('table.zone.detail', { zone: assumedZone.replaceAll('_', ' ') })}
          />
        )}
      </RowGroup>
      <Reasons
        title={t('table.leftOut')}
        order={LEFT_OUT_REASONS}
        lines={leftOut}
        textOf={(reason) => t(`table.leftOut.${reason}`)}
      />
      <Reasons title={t('table.kept')} order={KEPT_REASONS} lines={remarks} textOf={remarkText} />
    </View>
  );
}
