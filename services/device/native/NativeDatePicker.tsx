import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, View } from 'react-native';
import { spacing } from '@/theme/dimensions';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';
import type { DatePickerProps } from '../types';

// The picker works in the phone's zone, and parseISO and format both use that zone, so the date never shifts.
function toPickerRange({ minDate, maxDate }: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return { minimumDate: minDate ? parseISO(minDate) : undefined, maximumDate: maxDate ? parseISO(maxDate) : undefined };
}

function toDateString(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** iOS shows the nearest allowed date for one outside the range, but reports no change. */
function clampDate({ date, minDate = date, maxDate }: DatePickerProps): string {
  if (maxDate && date > maxDate) return maxDate;
  return date < minDate ? minDate : date;
}

/** Opens the dialog once. The declarative component reopens it on each render, which resets the selection. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      value: parseISO(props.date),
      ...toPickerRange(props),
      onChange: (event: DateTimePickerEvent, date?: Date) =>
        event.type === 'set' && date ? props.onSelect(toDateString(date)) : props.onDismiss(),
      onError: () => props.onDismiss(),
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const [date, setDate] = useState(() => parseISO(clampDate(props)));
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onDismiss}>
      <View style={styles.scrim}>
        <View style={styles.panel}>
          <DateTimePicker
            accessibilityLabel={props.label}
            display="inline"
            locale={i18n.language}
            themeVariant={scheme}
            accentColor={colors.primary}
            value={date}
            {...toPickerRange(props)}
            onChange={(_event, selectedDate) => selectedDate && setDate(selectedDate)}
          />
          <View style={styles.actions}>
            <Button title={t('common.cancel')} color={colors.primary} onPress={props.onDismiss} />
            <Button
              title={t('common.done')}
              color={colors.primary}
              onPress={() => props.onSelect(toDateString(date))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  panel: { padding: spacing.sm, borderRadius: spacing.lg, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
}));
