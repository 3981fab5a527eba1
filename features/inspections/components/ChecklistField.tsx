import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import DeleteBinLine from 'react-native-remix-icon/src/icons/DeleteBinLine';
import { MAX_CHECKLIST_ITEM_COUNT } from '@domain/inspections';
import { Text } from '@/components/display/Text';
import { IconButton } from '@/components/forms/IconButton';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Stack';
import { spacing } from '@/theme/dimensions';
import type { ChecklistEntry, FindingsValues } from '../outboxKinds';
import { getItemText } from '../presentation';
import { AddItemAction } from './AddItemAction';
import { ResultControl } from './ResultControl';
import { ScoreCard } from './ScoreCard';

const MIN_LABEL_WIDTH = 130;

/** The checklist with its live score. The form shows the field's error beside the submit button. */
export function ChecklistField({ control }: { control: Control<FindingsValues> }): ReactNode {
  const { t, i18n } = useTranslation();
  const flexBasis = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;

  function findError(entries: ChecklistEntry[]): string | undefined {
    const count = entries.filter(({ result }) => !result).length;
    return count > 0 ? t('inspections.unansweredCount', { count }) : undefined;
  }

  const {
    field: { value: checklist, onChange },
    fieldState: { invalid },
  } = useController({ control, name: 'checklist', rules: { validate: findError } });

  function renderEntry(entry: ChecklistEntry, index: number): ReactNode {
    const text = getItemText(entry, i18n.language);
    return (
      <Row key={index} isWrapping style={styles.row}>
        <Row gap="none" style={[styles.label, { flexBasis }]}>
          <Text weight="medium" isFlexible>
            {text}
          </Text>
          {entry.isAdded && (
            <IconButton
              icon={DeleteBinLine}
              size="control"
              label={t('inspections.removeItem', { item: text })}
              onPress={() => onChange(checklist.filter((other) => other !== entry))}
            />
          )}
        </Row>
        <ResultControl
          label={text}
          value={entry.result}
          hasError={invalid && !entry.result}
          onChange={(result) => onChange(checklist.map((other) => (other === entry ? { ...entry, result } : other)))}
        />
      </Row>
    );
  }

  return (
    <Column>
      <ScoreCard checklist={checklist} />
      <Card>
        {checklist.map(renderEntry)}
        {checklist.length < MAX_CHECKLIST_ITEM_COUNT && (
          <AddItemAction
            checklist={checklist}
            onAdd={(item) => onChange([...checklist, { item, result: '', isAdded: true }])}
          />
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  // The label takes nearly all free width. Where its basis does not fit, the control wraps to a line of its own.
  label: { flexGrow: 100, flexShrink: 1 },
});
