import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  type CityChoice,
  type DevicePosition,
  useSetGymLocationMutation,
} from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { colors, spacing } from '../../../constants/theme';
import { useRequestFeedback } from '../../remoteData';
import { CitySearch } from './CitySearch';
import { DeviceLocationButton } from './DeviceLocationButton';
import { SavedGymLocation } from './SavedGymLocation';

/** Saves the device's position or a city as the gym location. Its parent must scroll. */
export function GymLocationPicker(): ReactElement {
  const { t } = useTranslation();
  const reportOutcome = useRequestFeedback();
  const [setGymLocation, { isLoading: isSaving }] = useSetGymLocationMutation();
  const [cityText, setCityText] = useState('');

  async function saveLocation(body: DevicePosition | CityChoice): Promise<void> {
    Keyboard.dismiss();
    if (await reportOutcome(setGymLocation({ body }), t('gymLocation.saved'))) setCityText('');
  }

  // The field comes first, so that its results have room above the keyboard.
  return (
    <View style={styles.picker}>
      <CitySearch
        text={cityText}
        onChangeText={setCityText}
        onSelect={(cityId) => saveLocation({ cityId })}
      />
      <DeviceLocationButton onLocate={saveLocation} isSaving={isSaving} />
      <SavedGymLocation />
      <AppText variant="micro" color={colors.textSecondary} isCentered>
        {t('gymLocation.credit')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
});
