import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../device';
import { AndroidPicker } from './android-picker';
import { IosPicker } from './ios-picker';

export const DateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === 'ios' ? IosPicker : AndroidPicker;
