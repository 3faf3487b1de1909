import { useEffect } from 'react';
import { View } from 'react-native';

import { createDeviceState, createEmitter } from '../../dev/standIns/createDeviceState';
import { createSharedStandIns } from '../../dev/standIns/createSharedStandIns';

const createMemoryStorage = () => {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
  };
};

const createDateTimePickerStandIn = () => {
  const confirmations = createEmitter();
  const cancellations = createEmitter();
  const DateTimePicker = ({ onConfirm, onCancel }) => {
    useEffect(() => confirmations.subscribe(onConfirm), [onConfirm]);
    useEffect(() => cancellations.subscribe(onCancel), [onCancel]);
    return <View testID="date-time-picker" />;
  };
  return {
    DateTimePicker,
    controls: { confirm: confirmations.emit, cancel: cancellations.emit },
  };
};

const createImagesStandIn = () => {
  let nextSelection = [];
  return {
    service: { pickImages: async ({ limit }) => nextSelection.splice(0).slice(0, limit) },
    controls: {
      setNextSelection: (images) => {
        nextSelection = [...images];
      },
    },
  };
};

/** Creates in-memory device services. `overrides` replaces whole services. */
export const createTestServices = ({ initialUrl, ...overrides } = {}) => {
  const { services, controls } = createSharedStandIns({
    deviceState: createDeviceState(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    initialUrl,
  });
  const dateTimePicker = createDateTimePickerStandIn();
  const images = createImagesStandIn();

  return {
    services: {
      ...services,
      apiUrl: 'https://api.roundcall.test',
      locale: { getLanguageTags: () => ['en-US'], getTimeZone: () => 'UTC' },
      images: images.service,
      components: {
        ...services.components,
        DateTimePicker: dateTimePicker.DateTimePicker,
        LinearGradient: View,
      },
      ...overrides,
    },
    controls: {
      ...controls,
      dateTimePicker: dateTimePicker.controls,
      images: images.controls,
    },
  };
};
