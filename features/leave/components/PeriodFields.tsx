import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { findLeaveDateError, getAllowedLeaveRange, getYear, type DateRange } from '@domain/leave';
import { DateField } from '@/components/forms/DateField';
import { SwitchField } from '@/components/forms/SwitchField';
import { Column, Row } from '@/components/layout/Stack';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Language } from '@/i18n';
import type { LeaveType } from '@/services/api/generated';
import type { LeaveValues } from '../outboxKinds';

const MIN_DATE_FIELD_WIDTHS: Record<Language, number> = { en: 150, hi: 170 };
const YEAR_WIDTH = 40;

/** Returns the width at which a field shows any of `dates` on one line. Fields that lack it stack. */
function useDateFieldWidth(dates: string[]): number {
  const language = useTranslation().i18n.language as Language;
  const currentYear = getYear(useDateFormatter().getToday());
  const isYearShown = dates.some((date) => date && getYear(date) !== currentYear);
  return (MIN_DATE_FIELD_WIDTHS[language] + (isYearShown ? YEAR_WIDTH : 0)) * useWindowDimensions().fontScale;
}

interface PeriodFieldsProps {
  form: UseFormReturn<LeaveValues>;
  leaveType: LeaveType | undefined;
}

export function PeriodFields({ form: { control, setValue, trigger }, leaveType }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useDateFormatter().getToday();
  const [startDate, endDate, halfDay] = useWatch({ control, name: ['startDate', 'endDate', 'halfDay'] });
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: useDateFieldWidth([startDate, endDate]) };
  const allowedRange = getAllowedLeaveRange(today);
  const isFullDayType = leaveType?.allowHalfDay === false;
  const isHalfDayAllowed = !isFullDayType && startDate === endDate;

  useEffect(() => {
    if (halfDay && !isHalfDayAllowed) setValue('halfDay', false);
  }, [halfDay, isHalfDayAllowed, setValue]);

  function findError(field: keyof DateRange, values: DateRange): string | undefined {
    const error = findLeaveDateError(values, today);
    return error?.field === field ? t(`errors.${error.code}`) : undefined;
  }

  // Most requests are for one date, and the end date's picker then opens near the start.
  function adjustEndDate(date: string): void {
    if (endDate < date || endDate === startDate) setValue('endDate', date);
    void trigger(['startDate', 'endDate']);
  }

  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start" isWrapping>
        <View style={fieldStyle}>
          <DateField
            control={control}
            name="startDate"
            label={t('leave.from')}
            minDate={allowedRange.startDate}
            maxDate={allowedRange.endDate}
            validate={(_, values) => findError('startDate', values)}
            onSelect={adjustEndDate}
          />
        </View>
        <View style={fieldStyle}>
          <DateField
            control={control}
            name="endDate"
            label={t('leave.to')}
            minDate={startDate || allowedRange.startDate}
            maxDate={allowedRange.endDate}
            validate={(_, values) => findError('endDate', values)}
            onSelect={() => void trigger('endDate')}
          />
        </View>
      </Row>
      <SwitchField
        control={control}
        name="halfDay"
        label={t('leave.halfDay')}
        hint={t(isFullDayType ? 'leave.halfDayTypeHint' : 'leave.halfDayDateHint')}
        isDisabled={!isHalfDayAllowed}
      />
    </Column>
  );
}
