import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { RecordHighlight } from '../../../../components/achievements/RecordHighlight';
import { AppText } from '../../../../components/common/AppText';
import { AppTextInput } from '../../../../components/common/forms/AppTextInput';
import { colors, controlSizes, radii, spacing } from '../../../../constants/theme';
import {
  getFieldValue,
  setFieldValue,
  setInvalidFieldText,
} from '../../../../domain/draft/fieldEdits';
import type { DraftSet, SetField } from '../../../../domain/draft/types';
import { parseDecimal, parseInteger } from '../../../../domain/numberInput';
import type { RecordKind } from '../../../../domain/records/setRecords';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { useEditDraft } from '../../hooks/useDraft';
import { useFocusControls } from '../../hooks/useFieldFocus';
import { useSetFieldValidator } from '../../hooks/useSetFieldValidator';

const MAX_TEXT_LENGTH = 7;
/** Two pills share a row, so their text scales less than other text. */
const MAX_PILL_FONT_SCALE = 1.4;

interface SetInputProps {
  set: DraftSet;
  field: SetField;
  label: string;
  recordKind?: RecordKind;
}

export function SetInput({ set, field, label, recordKind }: SetInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const editDraft = useEditDraft();
  const findError = useSetFieldValidator();
  const { registerInput, reportFocus, focusField, focusNextField } = useFocusControls();
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState('');

  const address = { setKey: set.key, field };
  const parseText = field === 'weight' ? parseDecimal : parseInteger;
  const value = getFieldValue(set, field, unit);
  const invalidText = set.invalidText[field];
  // Formatting would drop the separator of `72,` while the user is still typing.
  const showsTypedText = isFocused && value !== null && parseText(typedText) === value;
  // On Android, a drag that starts on centered input text does not scroll the list.
  const passesTouchesToPill = Platform.OS === 'android' && !isFocused;

  function changeText(text: string): void {
    setTypedText(text);
    if (text.trim() !== '' && findError(field, text)) {
      editDraft((draft) => setInvalidFieldText(draft, address, text));
    } else {
      editDraft((draft) => setFieldValue(draft, address, parseText(text), unit));
    }
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => focusField(address)}
      style={[
        styles.pill,
        field === 'weight' && styles.wide,
        set.isCompleted && styles.completed,
        isFocused && styles.focused,
        invalidText !== undefined && styles.invalid,
      ]}
    >
      {recordKind && <RecordHighlight kind={recordKind} />}
      <View style={[styles.inputFrame, passesTouchesToPill && styles.untouchable]}>
        <AppTextInput
          ref={(input) => registerInput(address, input)}
          variant="bodyStrong"
          aria-label={label}
          inputMode={field === 'weight' ? 'decimal' : 'numeric'}
          value={invalidText ?? (showsTypedText ? typedText : formatInput(value))}
          placeholder={formatInput(getFieldValue(set.suggested, field, unit)) || '–'}
          onChangeText={changeText}
          onFocus={() => {
            setIsFocused(true);
            reportFocus(address);
          }}
          // Android's back button hides the keyboard without a blur, so no focus event follows.
          onPress={() => reportFocus(address)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={() => focusNextField(address)}
          submitBehavior="submit"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
          style={styles.input}
        />
      </View>
      <AppText
        aria-hidden
        variant="caption"
        color={colors.textSecondary}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.unit}
      >
        {field === 'weight' ? t(`terms.unit.${unit}`) : t('workout.set.repsUnit')}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    minHeight: controlSizes.medium,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  wide: { flex: 1.2 },
  completed: { borderColor: colors.transparent, backgroundColor: colors.control },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.red },
  inputFrame: { flex: 1, alignSelf: 'stretch' },
  untouchable: { pointerEvents: 'none' },
  input: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
  unit: { maxWidth: '50%' },
});
