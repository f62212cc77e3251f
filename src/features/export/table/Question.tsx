import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/text/Text';
import { DATE_ORDERS, type TableAnswers, type TableQuestion } from '@/domain/tables/tableReading';
import { useTheme } from '@/hooks/useTheme';
import { shortDateWithYearText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { ColumnFields } from './ColumnFields';
import { personText, questionText } from './tableWords';

/** A whole company's export would take seconds to draw. */
const PEOPLE_LISTED = 100;

interface QuestionProps {
  readonly question: TableQuestion;
  readonly draft: TableAnswers;
  readonly onChange: (ticked: TableAnswers) => void;
}

function hintText(question: TableQuestion): string {
  if (question.topic === 'dateOrder')
    return t('table.dateOrder.hint', { line: String(question.line) });
  const isCut = question.topic === 'person' && question.people.length > PEOPLE_LISTED;
  return t(isCut ? 'table.person.more' : `table.${question.topic}.hint`);
}

function Choices({ question, draft, onChange }: QuestionProps): ReactNode {
  if (question.topic === 'columns')
    return (
      <ColumnFields
        columns={question.columns}
        picked={draft.columns ?? question.guess}
        onChange={(columns) => onChange({ columns })}
      />
    );
  return (
    <RowGroup role="radiogroup" aria-label={questionText(question)}>
      {question.topic === 'dateOrder'
        ? DATE_ORDERS.map(
            (dateOrder) =>
              question.days[dateOrder] && (
                <ListRow
                  key={dateOrder}
                  title={shortDateWithYearText(question.days[dateOrder])}
                  detail={t(`table.dateOrder.${dateOrder}`)}
                  isSelected={dateOrder === draft.dateOrder}
                  onPress={() => onChange({ dateOrder })}
                />
              ),
          )
        : question.people
            .slice(0, PEOPLE_LISTED)
            .map(({ name, count }) => (
              <ListRow
                key={name}
                title={personText(name)}
                detail={t('table.rows', { count })}
                isSelected={name === draft.person}
                onPress={() => onChange({ person: name })}
              />
            ))}
    </RowGroup>
  );
}

export function Question(props: QuestionProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-4`}>
      <View>
        <Text weight="semibold" role="heading" aria-level={3}>
          {questionText(props.question)}
        </Text>
        <Text variant="small">{hintText(props.question)}</Text>
      </View>
      <Choices {...props} />
    </View>
  );
}
